import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {deriveAlertStage} from '../../core/wearerAlertStage';
import {isWearerAlertClosed, selectWearerAlerts} from '../../core/wearerAlerts';
import {useNow} from '../../hooks/useNow';
import {useAppSelector} from '../../hooks/useStore';
import {useAppNavigation} from '../../navigation/routes';

export function OpenAlertNotices(): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const nowMs = useNow();
  return useAppSelector(selectWearerAlerts)
    .filter(alert => !isWearerAlertClosed(alert))
    .map(alert => (
      <Notice
        key={alert.id}
        tone={alert.type === 'test' ? 'info' : 'danger'}
        icon="siren"
        title={t(`home.openAlert.${alert.type}`)}
        message={t(
          `wearerAlert.stages.${deriveAlertStage(alert, nowMs)}.title`,
        )}
        action={{
          label: t('alert.open'),
          onPress: () =>
            navigation.navigate('WearerAlert', {alertId: alert.id}),
        }}
      />
    ));
}
