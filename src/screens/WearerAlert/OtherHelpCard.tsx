import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {selectActiveLinks} from '../../core/serverData/linkSelectors';
import type {WearerAlert} from '../../core/wearerAlerts';
import {useAppSelector} from '../../hooks/useStore';
import {CallButton, EmergencyCallButton} from '../common/CallButton';
import {SmsButton} from './SmsButton';

interface OtherHelpCardProps {
  alert: WearerAlert;
  /** True when the alert has not brought an answer in time. */
  isUrgent: boolean;
}

export function OtherHelpCard({
  alert,
  isUrgent,
}: OtherHelpCardProps): ReactNode {
  const {t} = useTranslation();
  const guardians = (useAppSelector(selectActiveLinks) ?? [])
    .map(link => link.guardian)
    .filter(
      ({id}) =>
        isUrgent || alert.serverAlert?.acks.some(ack => ack.guardianId === id),
    );
  return (
    <Card>
      <EmergencyCallButton
        variant="danger"
        size={isUrgent ? 'large' : 'regular'}
      />
      {isUrgent && <SmsButton alert={alert} />}
      {guardians.map(
        ({id, phone, displayName}) =>
          phone !== null && (
            <CallButton
              key={id}
              phone={phone}
              label={t('wearerAlert.callGuardian', {name: displayName})}
            />
          ),
      )}
    </Card>
  );
}
