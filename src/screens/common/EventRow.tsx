import type {TFunction} from 'i18next';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {EventType, WearerEvent} from '../../../domain/event';
import {parseVestProblem} from '../../../domain/vestProblems';
import {AppText} from '../../components/AppText';
import {Icon, IconBadge, type IconName} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {selectRole} from '../../core/protection';
import {useAlertOpener} from '../../hooks/useAlertOpener';
import {useAppSelector} from '../../hooks/useStore';
import {COLORS, SPACING} from '../../theme';
import {useLayout} from '../../theme/layout';

const EVENT_ICONS: Record<EventType, IconName> = {
  fall: 'siren',
  sos: 'hand',
  test: 'bell-ring',
  low_battery: 'battery-low',
  fault: 'triangle-alert',
  cartridge: 'circle-check',
  disconnected: 'unplug',
  armed: 'shield-check',
  disarmed: 'shield-off',
};

const SEVERITY_TONES = {
  info: 'info',
  warning: 'warning',
  critical: 'danger',
} as const;

function getTitle({type, detail}: WearerEvent, t: TFunction): string {
  return detail && (type === 'fault' || type === 'low_battery')
    ? t(`vest.problems.${parseVestProblem(detail)}.name`)
    : t(`history.events.${type}`);
}

function getStatus({alertState, severity}: WearerEvent, t: TFunction): string {
  if (alertState) {
    return t(`history.alertStates.${alertState}`);
  }
  return severity === 'info' ? '' : t(`history.severities.${severity}`);
}

interface AlertLinkProps {
  alertId: string;
  labels: (string | undefined)[];
  children: ReactNode;
}

function AlertLink({alertId, labels, children}: AlertLinkProps): ReactNode {
  const openAlert = useAlertOpener();
  return (
    <Touchable
      labels={labels}
      onPress={() => openAlert(alertId)}
      style={styles.row}>
      {children}
      <Icon name="chevron-right" color={COLORS.secondaryText} />
    </Touchable>
  );
}

interface EventRowProps {
  event: WearerEvent;
  formattedTime: string;
  wearerName?: string;
}

export function EventRow({
  event,
  formattedTime,
  wearerName,
}: EventRowProps): ReactNode {
  const {t} = useTranslation();
  const {isStacked} = useLayout();
  const isGuardian = useAppSelector(selectRole) === 'guardian';
  const isCancelled = event.alertState === 'cancelled';
  const title = getTitle(event, t);
  const details = [formattedTime, getStatus(event, t)]
    .filter(Boolean)
    .join(' · ');
  const content = (
    <>
      {!isStacked && (
        <IconBadge
          name={EVENT_ICONS[event.type]}
          tone={isCancelled ? 'neutral' : SEVERITY_TONES[event.severity]}
        />
      )}
      <View style={styles.labels}>
        <AppText variant="strong">{title}</AppText>
        {wearerName !== undefined && (
          <AppText variant="label">{wearerName}</AppText>
        )}
        <AppText variant="small">{details}</AppText>
      </View>
    </>
  );
  return isGuardian && event.alertState && !isCancelled ? (
    <AlertLink alertId={event.id} labels={[title, wearerName, details]}>
      {content}
    </AlertLink>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  labels: {flex: 1},
});
