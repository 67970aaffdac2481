import {usePreventRemove} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {selectWearerAlert} from '../../core/wearerAlerts';
import {useAppSelector} from '../../hooks/useStore';
import type {RouteProps} from '../../navigation/routes';
import {MessageScreen} from '../common/MessageScreen';
import {AlertProgress} from './AlertProgress';
import {Countdown} from './Countdown';

export function WearerAlertScreen({
  route,
}: RouteProps<'WearerAlert'>): ReactNode {
  const {t} = useTranslation();
  const alert = useAppSelector(state =>
    selectWearerAlert(state, route.params.alertId),
  );
  const isCountingDown = alert?.phase === 'countdown';
  usePreventRemove(isCountingDown, () => undefined);

  if (!alert) {
    return (
      <MessageScreen title={t('alert.titles.unknown')}>
        <EmptyState icon="bell-off" title={t('alert.unavailable')} />
      </MessageScreen>
    );
  }
  const Phase = isCountingDown ? Countdown : AlertProgress;
  return <Phase key={alert.id} alert={alert} />;
}
