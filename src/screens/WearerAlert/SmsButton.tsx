import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {buildSmsUrl} from '../../../domain/phoneLinks';
import {formatCoordinates} from '../../../domain/position';
import {Button, type ButtonProps} from '../../components/Button';
import {selectActiveLinks} from '../../core/serverData/linkSelectors';
import {selectUser} from '../../core/serverData/selectors';
import type {WearerAlert} from '../../core/wearerAlerts';
import {useAction} from '../../hooks/useAction';
import {useRuntime} from '../../hooks/useRuntime';
import {useAppSelector} from '../../hooks/useStore';
import {useTimeFormat} from '../../hooks/useTimeFormat';

interface SmsButtonProps extends Pick<ButtonProps, 'variant' | 'size'> {
  alert: WearerAlert;
}

export function SmsButton({alert, ...appearance}: SmsButtonProps): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useTimeFormat();
  const {links, device} = useRuntime().platform;
  const user = useAppSelector(selectUser);
  const guardianLinks = useAppSelector(selectActiveLinks) ?? [];
  const [openComposer] = useAction(() => {
    const phones = guardianLinks.flatMap(link => link.guardian.phone ?? []);
    const body = t(`wearerAlert.sms.${alert.type}`, {
      name: user?.displayName ?? t('wearerAlert.sms.unknownName'),
      time: formatDateTime(alert.occurredAt),
      location: alert.position
        ? formatCoordinates(alert.position)
        : t('wearerAlert.sms.unknownLocation'),
    });
    return links.openUrl(buildSmsUrl(device.os, phones, body));
  }, t('wearerAlert.sms.failed'));
  return (
    <Button
      icon="message-square"
      label={t('wearerAlert.sms.label')}
      onPress={openComposer}
      {...appearance}
    />
  );
}
