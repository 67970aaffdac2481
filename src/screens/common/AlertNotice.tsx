import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Alert} from '../../../domain/alert';
import {Notice} from '../../components/Notice';
import {useAlertOpener} from '../../hooks/useAlertOpener';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import {describeResponse} from './describeResponse';

/** Leads a guardian to an active alert. */
export function AlertNotice({alert}: {alert: Alert}): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useTimeFormat();
  const openAlert = useAlertOpener();
  const name = alert.wearer.displayName;
  return (
    <Notice
      tone={alert.type === 'test' ? 'info' : 'danger'}
      icon="siren"
      title={t(`notifications.guardianAlert.${alert.type}`, {name})}
      message={`${formatDateTime(alert.occurredAt)} · ${describeResponse(alert, t)}`}
      action={{
        label: t('alert.open'),
        subject: name,
        onPress: () => openAlert(alert.id),
      }}
    />
  );
}
