import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {FactList} from '../../components/FactList';
import {MenuRow} from '../../components/MenuRow';
import {ToggleRow} from '../../components/ToggleRow';
import {
  selectIsSharingLocation,
  selectLastFix,
  setLocationSharing,
} from '../../core/location.slice';
import {selectActiveLinks} from '../../core/serverData/linkSelectors';
import {useAction} from '../../hooks/useAction';
import {useRuntime} from '../../hooks/useRuntime';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import type {RouteProps} from '../../navigation/routes';
import {ProblemNotices} from '../common/ProblemNotices';
import {Screen} from '../common/Screen';

function LastFixFacts(): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useTimeFormat();
  const fix = useAppSelector(selectLastFix);
  return (
    <FactList
      facts={[
        {
          label: t('location.lastFix'),
          value: fix ? formatDateTime(fix.recordedAt) : t('location.noFix'),
        },
        {
          label: t('location.accuracy'),
          value: fix
            ? t('location.accuracyValue', {accuracyM: Math.ceil(fix.accuracyM)})
            : t('common.unknown'),
        },
      ]}
    />
  );
}

export function LocationSharingScreen({
  navigation,
}: RouteProps<'LocationSharing'>): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {requestPermission} = useRuntime().permissionManager;
  const isSharing = useAppSelector(selectIsSharingLocation);
  const viewerNames = useAppSelector(selectActiveLinks)
    ?.filter(link => isSharing && link.canSeeLocation)
    .map(link => link.guardian.displayName)
    .join(', ');
  const [toggleSharing, isBusy] = useAction(async (isOn: boolean) => {
    dispatch(setLocationSharing(isOn));
    if (isOn && (await requestPermission('location')) === 'granted') {
      await requestPermission('backgroundLocation');
    }
  });

  return (
    <Screen title={t('location.title')}>
      <Card title={t('location.sharingTitle')}>
        <AppText>{t('location.reason')}</AppText>
        <ToggleRow
          label={t('location.share')}
          isOn={isSharing}
          isBusy={isBusy}
          onToggle={toggleSharing}
        />
        <ProblemNotices
          problems={['locationDenied', 'backgroundLocationDenied', 'offline']}
        />
        {isSharing && <LastFixFacts />}
        <MenuRow
          icon="users"
          label={t('location.viewers')}
          description={viewerNames === '' ? t('location.nobody') : viewerNames}
          onPress={() => navigation.navigate('Network', undefined, {pop: true})}
        />
      </Card>
      <Card title={t('location.override.title')}>
        <AppText>{t('location.override.message')}</AppText>
      </Card>
    </Screen>
  );
}
