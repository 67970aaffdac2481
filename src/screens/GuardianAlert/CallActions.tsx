import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ButtonRow} from '../../components/ButtonRow';
import {CallButton, EmergencyCallButton} from '../common/CallButton';

export function CallActions({
  wearerPhone,
}: {
  wearerPhone: string | null;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <ButtonRow>
      {wearerPhone !== null && (
        <CallButton phone={wearerPhone} label={t('wearers.call')} />
      )}
      <EmergencyCallButton variant="secondary" />
    </ButtonRow>
  );
}
