import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EMERGENCY_NUMBER} from '../../../domain/alert';
import {POSITION_RETENTION_MS} from '../../../domain/position';
import {DAY_MS} from '../../../domain/time';
import {TERMS_VERSION} from '../../../domain/user';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {TitleHero} from '../../components/TitleHero';
import type {RouteProps} from '../../navigation/routes';
import {Screen} from '../common/Screen';

export function TermsScreen({navigation}: RouteProps<'Terms'>): ReactNode {
  const {t} = useTranslation();
  const sections = t('terms.sections', {
    returnObjects: true,
    number: EMERGENCY_NUMBER,
    retentionDays: POSITION_RETENTION_MS / DAY_MS,
  });
  return (
    <Screen
      title={t('terms.title')}
      hero={
        <TitleHero
          title={t('terms.heading')}
          subtitle={t('terms.version', {version: TERMS_VERSION})}
        />
      }>
      {Object.values(sections).map(({title, body}) => (
        <Card key={title} title={title}>
          <AppText>{body}</AppText>
        </Card>
      ))}
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
    </Screen>
  );
}
