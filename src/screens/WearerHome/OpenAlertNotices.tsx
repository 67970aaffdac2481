import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {
  isWearerAlertClosed,
  selectWearerAlerts,
  type WearerAlert,
} from '../../core/wearerAlerts';
import {useAlertStage} from '../../hooks/useAlertStage';
import {useAppSelector} from '../../hooks/useStore';
import {useAppNavigation} from '../../navigation/routes';

function OpenAlertNotice({alert}: {alert: WearerAlert}): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Notice
      tone={alert.type === 'test' ? 'info' : 'danger'}
      icon="siren"
      title={t(`home.openAlert.${alert.type}`)}
      message={useAlertStage(alert).title}
      action={{
        label: t('alert.open'),
        onPress: () => navigation.navigate('WearerAlert', {alertId: alert.id}),
      }}
    />
  );
}

export function OpenAlertNotices(): ReactNode {
  return useAppSelector(selectWearerAlerts)
    .filter(alert => !isWearerAlertClosed(alert))
    .map(alert => <OpenAlertNotice key={alert.id} alert={alert} />);
}
