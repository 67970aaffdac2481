import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {listVestProblems} from '../../../domain/vestProblems';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ConfirmButton} from '../../components/ConfirmButton';
import {EmptyState} from '../../components/EmptyState';
import {GaugeSpacer} from '../../components/GaugeHero';
import {selectBluetooth} from '../../core/bluetooth.slice';
import {selectPairedVest, type PairedVest} from '../../core/vest.slice';
import {useProblemFix} from '../../hooks/useProblemFix';
import {useRefresh} from '../../hooks/useRefresh';
import {useWearerManagers} from '../../hooks/useRuntime';
import {useAppSelector} from '../../hooks/useStore';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import {ActivityCard} from '../common/activity/ActivityCard';
import {ArmToggle} from '../common/ArmToggle';
import {ProblemNotices} from '../common/ProblemNotices';
import {Screen} from '../common/Screen';
import {VestFacts} from '../common/VestFacts';
import {VestHero} from '../common/VestHero';
import {VestProblemNotices} from '../common/VestProblemNotices';

function VestCard({vest}: {vest: PairedVest}): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useTimeFormat();
  const faultNames = listVestProblems(vest).map(problem =>
    t(`vest.problems.${problem}.name`),
  );
  return (
    <Card>
      <GaugeSpacer />
      <ArmToggle label={t('vest.armed')} />
      <VestProblemNotices vest={vest} />
      <ProblemNotices problems={['bluetoothDenied', 'bluetoothOff']} />
      <VestFacts
        vest={vest}
        leadingFacts={[
          {
            label: t('vest.faults'),
            value: faultNames.join('\n') || t('vest.noFaults'),
            tone: faultNames.length > 0 ? 'warning' : 'success',
          },
          {label: t('vest.lastSync'), value: formatDateTime(vest.lastSyncAt)},
        ]}
      />
      <Button
        variant="secondary"
        icon="refresh-cw"
        {...useProblemFix('vestDisconnected')}
      />
    </Card>
  );
}

function NoVestCard(): ReactNode {
  const {t} = useTranslation();
  return (
    <Card>
      <EmptyState
        icon="shirt"
        title={t('checklist.problems.noVest.title')}
        message={t('checklist.problems.noVest.message')}
      />
      <Button {...useProblemFix('noVest')} />
    </Card>
  );
}

function ForgetVestCard(): ReactNode {
  const {t} = useTranslation();
  const {forgetVest} = useWearerManagers().vestManager;
  return (
    <Card>
      <ConfirmButton
        variant="dangerLink"
        label={t('vest.forget.label')}
        question={t('vest.forget.question')}
        explanation={t('vest.forget.explanation')}
        choices={[
          {
            variant: 'danger',
            label: t('vest.forget.confirm'),
            onPress: forgetVest,
          },
        ]}
      />
    </Card>
  );
}

export function VestScreen(): ReactNode {
  const {t} = useTranslation();
  const vest = useAppSelector(selectPairedVest);
  const {isVestConnected} = useAppSelector(selectBluetooth);
  return (
    <Screen
      title={t('vest.title')}
      refresh={useRefresh()}
      hero={vest && <VestHero vest={vest} isConnected={isVestConnected} />}>
      {vest ? <VestCard vest={vest} /> : <NoVestCard />}
      <ActivityCard />
      {vest && <ForgetVestCard />}
    </Screen>
  );
}
