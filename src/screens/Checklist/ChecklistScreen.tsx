import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {listProblems} from '../../../domain/protection';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconText} from '../../components/IconText';
import {Skeleton} from '../../components/Skeleton';
import {TitleHero} from '../../components/TitleHero';
import {
  selectChecklist,
  selectProtection,
  selectRole,
} from '../../core/protection';
import {useAction} from '../../hooks/useAction';
import {useRefresh} from '../../hooks/useRefresh';
import {useRuntime} from '../../hooks/useRuntime';
import {useAppSelector} from '../../hooks/useStore';
import {ForceQuitNotice} from '../common/ForceQuitNotice';
import {Screen} from '../common/Screen';
import {ProblemItem} from './ProblemItem';

function PowerManagerCard(): ReactNode {
  const {t} = useTranslation();
  const [requestPermission] = useAction(
    useRuntime().permissionManager.requestPermission,
  );
  return (
    <Card>
      <AppText variant="small">{t('checklist.powerManager.message')}</AppText>
      <Button
        variant="link"
        label={t('checklist.powerManager.open')}
        // Once granted, this request opens the phone maker's power manager.
        onPress={() => requestPermission('batteryExemption')}
      />
    </Card>
  );
}

export function ChecklistScreen(): ReactNode {
  const {t} = useTranslation();
  const role = useAppSelector(selectRole);
  const checks = useAppSelector(selectChecklist);
  const {status, problemCount} = useAppSelector(selectProtection);
  const problems = listProblems(checks);
  const passedNames = checks
    .filter(check => check.result === 'passed')
    .map(check => check.name);
  const summary =
    problemCount > 0
      ? t('checklist.problemCount', {count: problemCount})
      : t('checklist.noProblems');

  return (
    <Screen
      title={t('checklist.title')}
      refresh={useRefresh()}
      hero={
        <TitleHero
          title={t(`checklist.status.${role}.${status}`)}
          subtitle={status === 'pending' ? undefined : summary}
        />
      }>
      {problems.length > 0 && (
        <Card
          title={t(
            problemCount > 0 ? 'checklist.toDo' : 'checklist.suggestions',
          )}>
          {problems.map(problem => (
            <ProblemItem key={problem} problem={problem} />
          ))}
        </Card>
      )}
      {role === 'wearer' && <ForceQuitNotice />}
      {passedNames.length > 0 && (
        <Card title={t('checklist.done')}>
          {passedNames.map(name => (
            <IconText
              key={name}
              icon="check"
              tone="success"
              text={t(`checklist.passed.${name}`)}
            />
          ))}
          {status === 'pending' && <Skeleton lineCount={2} />}
        </Card>
      )}
      {passedNames.includes('batteryExemption') && <PowerManagerCard />}
    </Screen>
  );
}
