import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {GaugeSpacer} from '../../components/GaugeHero';
import {selectBluetooth} from '../../core/bluetooth.slice';
import {selectPendingLinks} from '../../core/serverData/linkSelectors';
import {selectPairedVest} from '../../core/vest.slice';
import {useRefresh} from '../../hooks/useRefresh';
import {useWearerManagers} from '../../hooks/useRuntime';
import {useAppSelector} from '../../hooks/useStore';
import type {RouteProps} from '../../navigation/routes';
import {ArmToggle} from '../common/ArmToggle';
import {HomeMenu} from '../common/HomeMenu';
import {UrgentProblemNotices} from '../common/ProblemNotices';
import {Screen} from '../common/Screen';
import {StatusLine} from '../common/StatusLine';
import {VestHero} from '../common/VestHero';
import {VestProblemNotices} from '../common/VestProblemNotices';
import {HomeFacts} from './HomeFacts';
import {OpenAlertNotices} from './OpenAlertNotices';

export function WearerHomeScreen({navigation}: RouteProps<'Home'>): ReactNode {
  const {t} = useTranslation();
  const {alertManager} = useWearerManagers();
  const vest = useAppSelector(selectPairedVest);
  const {isVestConnected} = useAppSelector(selectBluetooth);
  const requestCount = useAppSelector(selectPendingLinks).length;
  const requestBadge = {
    count: requestCount,
    label: t('home.requestCount', {count: requestCount}),
  };

  return (
    <Screen
      title={t('home.title')}
      refresh={useRefresh()}
      hero={<VestHero vest={vest} isConnected={isVestConnected} />}
      footer={
        <Button
          variant="danger"
          icon="siren"
          label={t('home.needHelp')}
          onPress={() => alertManager.raiseAlert('sos')}
        />
      }>
      <Card>
        <GaugeSpacer />
        <OpenAlertNotices />
        <StatusLine />
        {vest && <ArmToggle label={t('vest.armed')} />}
        {vest && <VestProblemNotices vest={vest} />}
        <UrgentProblemNotices />
        <HomeFacts />
      </Card>
      <HomeMenu
        roleTiles={[
          {
            label: t('vest.title'),
            icon: 'shirt',
            onPress: () => navigation.navigate('Vest'),
          },
          {
            label: t('network.title'),
            icon: 'users',
            badge: requestCount > 0 ? requestBadge : undefined,
            onPress: () => navigation.navigate('Network'),
          },
          {
            label: t('location.title'),
            icon: 'map-pin',
            onPress: () => navigation.navigate('LocationSharing'),
          },
        ]}
      />
    </Screen>
  );
}
