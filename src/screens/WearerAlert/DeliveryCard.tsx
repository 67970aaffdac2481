import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Alert, AlertDelivery} from '../../../domain/alert';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {SplitRow} from '../../components/SplitRow';

const DELIVERY_CHIPS = {
  sending: {tone: 'neutral', icon: 'send'},
  delivered: {tone: 'info', icon: 'check'},
  acknowledged: {tone: 'success', icon: 'check-check'},
} as const;

function getDeliveryStatus(
  {acks}: Alert,
  {guardianId, deliveredAt}: AlertDelivery,
): keyof typeof DELIVERY_CHIPS {
  if (acks.some(ack => ack.guardianId === guardianId)) {
    return 'acknowledged';
  }
  return deliveredAt ? 'delivered' : 'sending';
}

export function DeliveryCard({alert}: {alert: Alert}): ReactNode {
  const {t} = useTranslation();
  return (
    alert.deliveries.length > 0 && (
      <Card title={t('wearerAlert.guardians')}>
        {alert.deliveries.map(delivery => {
          const status = getDeliveryStatus(alert, delivery);
          return (
            <SplitRow key={delivery.guardianId}>
              <AppText variant="strong">{delivery.displayName}</AppText>
              <Chip
                {...DELIVERY_CHIPS[status]}
                label={t(`wearerAlert.delivery.${status}`)}
              />
            </SplitRow>
          );
        })}
      </Card>
    )
  );
}
