import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isAlertActive, isEmergency, type Alert} from '../../../domain/alert';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {LiveText} from '../../components/LiveText';
import {SplitRow} from '../../components/SplitRow';
import {selectHasAcknowledged} from '../../core/urgentAlerts';
import {useAppSelector} from '../../hooks/useStore';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import {ResolveButton} from '../common/ResolveButton';
import {useAlertAction} from './useAlertAction';

export function ResponseCard({alert}: {alert: Alert}): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useTimeFormat();
  const [submitAction, isBusy] = useAlertAction();
  const hasAcknowledged = useAppSelector(state =>
    selectHasAcknowledged(state, alert),
  );
  const {id: alertId, acks} = alert;
  const isActive = isAlertActive(alert);
  if (!isActive && acks.length === 0) {
    return null;
  }
  return (
    <Card
      title={t(
        isActive ? 'guardianAlert.responders' : 'guardianAlert.pastResponders',
      )}>
      {acks.length === 0 && <AppText>{t('guardianAlert.noResponse')}</AppText>}
      {acks.map(ack => (
        <SplitRow key={ack.guardianId}>
          <AppText variant="strong">{ack.displayName}</AppText>
          <Chip tone="success" icon="check" label={formatDateTime(ack.ackAt)} />
        </SplitRow>
      ))}
      {isEmergency(alert) && hasAcknowledged && (
        <LiveText variant="small">{t('guardianAlert.acknowledged')}</LiveText>
      )}
      {isActive && hasAcknowledged && (
        <ResolveButton
          isTest={alert.type === 'test'}
          isBusy={isBusy}
          onResolve={outcome =>
            submitAction({alertId, action: 'resolve', outcome})
          }
        />
      )}
    </Card>
  );
}
