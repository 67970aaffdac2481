import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EMERGENCY_NUMBER} from '../../../domain/alert';
import {buildCallUrl} from '../../../domain/phoneLinks';
import {Button, type ButtonProps} from '../../components/Button';
import {useAction} from '../../hooks/useAction';
import {useRuntime} from '../../hooks/useRuntime';

type Appearance = Pick<ButtonProps, 'variant' | 'size'>;

export function CallButton({
  phone,
  ...buttonProps
}: Appearance & {phone: string; label: string}): ReactNode {
  const {t} = useTranslation();
  const [openUrl] = useAction(
    useRuntime().platform.links.openUrl,
    t('alert.callFailed', {phone}),
  );
  return (
    <Button
      icon="phone"
      onPress={() => openUrl(buildCallUrl(phone))}
      {...buttonProps}
    />
  );
}

export function EmergencyCallButton(appearance: Appearance): ReactNode {
  const {t} = useTranslation();
  return (
    <CallButton
      phone={EMERGENCY_NUMBER}
      label={t('alert.callEmergency', {number: EMERGENCY_NUMBER})}
      {...appearance}
    />
  );
}
