import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {selectBluetooth} from '../../core/bluetooth.slice';
import {selectPermissions} from '../../core/permissions.slice';
import {selectPairedVest, type PairedVest} from '../../core/vest.slice';
import {useAction} from '../../hooks/useAction';
import {useProblemFix} from '../../hooks/useProblemFix';
import {useRuntime} from '../../hooks/useRuntime';
import {useAppSelector} from '../../hooks/useStore';
import {ArmToggle} from '../common/ArmToggle';
import {ForceQuitNotice} from '../common/ForceQuitNotice';
import {HomeButton} from '../common/HomeButton';
import {ProblemNotices} from '../common/ProblemNotices';
import {Screen} from '../common/Screen';
import {VestFacts} from '../common/VestFacts';
import {VestScan} from './VestScan';

function PermissionStep({isBlocked}: {isBlocked: boolean}): ReactNode {
  const {t} = useTranslation();
  const {platform, permissionManager} = useRuntime();
  const [wasRequested, setWasRequested] = useState(false);
  const [openSettings] = useAction(platform.links.openAppSettings);
  const [requestPermission, isRequesting] = useAction(async () => {
    await permissionManager.requestPermission('bluetooth');
    setWasRequested(true);
  });
  const isDenied = isBlocked || wasRequested;
  const textKey = isDenied ? 'pairing.denied' : 'pairing.reason';
  return (
    <>
      <EmptyState
        icon={isDenied ? 'bluetooth-off' : 'bluetooth'}
        tone={isDenied ? 'warning' : 'info'}
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`)}
      />
      <Button
        label={t(
          isDenied
            ? 'common.openSettings'
            : 'checklist.problems.bluetoothDenied.fix',
        )}
        isBusy={isRequesting}
        onPress={isDenied ? openSettings : requestPermission}
      />
    </>
  );
}

function PowerStep(): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <EmptyState
        icon="bluetooth-off"
        tone="warning"
        title={t('checklist.problems.bluetoothOff.title')}
        message={t('checklist.problems.bluetoothOff.message')}
      />
      <Button {...useProblemFix('bluetoothOff')} />
    </>
  );
}

function ActivationStep({vest}: {vest: PairedVest}): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <EmptyState
        icon="shirt"
        tone="success"
        title={t('pairing.paired')}
        message={t(vest.armed ? 'pairing.activated' : 'pairing.activateHint')}
      />
      <ArmToggle label={t('pairing.activate')} />
      {vest.armed && (
        <ProblemNotices
          problems={[
            'wearerAlarmDenied',
            'locationDenied',
            'backgroundLocationDenied',
          ]}
        />
      )}
      {vest.armed && <ForceQuitNotice />}
    </>
  );
}

function CurrentStep(): ReactNode {
  const vest = useAppSelector(selectPairedVest);
  const {bluetooth: permission} = useAppSelector(selectPermissions);
  const {isPoweredOn} = useAppSelector(selectBluetooth);
  if (vest) {
    return <ActivationStep vest={vest} />;
  }
  if (permission !== 'granted') {
    return <PermissionStep isBlocked={permission === 'blocked'} />;
  }
  return isPoweredOn === false ? <PowerStep /> : <VestScan />;
}

export function VestPairingScreen(): ReactNode {
  const {t} = useTranslation();
  const vest = useAppSelector(selectPairedVest);
  return (
    <Screen title={t('pairing.title')}>
      <Card>
        <CurrentStep />
        <HomeButton
          variant={vest?.armed ? 'primary' : 'link'}
          label={t(vest?.armed ? 'common.goHome' : 'common.notNow')}
        />
      </Card>
      {vest && (
        <Card title={t('vest.title')}>
          <VestFacts vest={vest} />
        </Card>
      )}
    </Screen>
  );
}
