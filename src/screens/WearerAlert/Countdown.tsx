import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StatusBar, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {COUNTDOWN_MS} from '../../../domain/alert';
import {SECOND_MS} from '../../../domain/time';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Gradient} from '../../components/Gradient';
import {Icon} from '../../components/Icon';
import {LiveText} from '../../components/LiveText';
import {RingGauge} from '../../components/RingGauge';
import {selectActiveLinks} from '../../core/serverData/linkSelectors';
import {
  getRemainingCountdownMs,
  isConfirmationOverdue,
  type WearerAlert,
} from '../../core/wearerAlerts';
import {useNow} from '../../hooks/useNow';
import {useWearerManagers} from '../../hooks/useRuntime';
import {useAppSelector} from '../../hooks/useStore';
import {COLORS, GRADIENTS, SPACING} from '../../theme';
import {useLayout} from '../../theme/layout';
import {EmergencyCallButton} from '../common/CallButton';
import {describePosition} from './describePosition';
import {SmsButton} from './SmsButton';

const TICK_INTERVAL_MS = 250;
const ANNOUNCEMENT_INTERVAL_S = 10;
const MIN_RING_SIZE = 122;
const MAX_RING_SIZE = 250;
const TEXT_PROPS = {color: COLORS.white, maxScale: 1.3, isCentered: true};

/** Speaks the time that remained when it mounted. */
function Announcement({seconds}: {seconds: number}): ReactNode {
  const {t} = useTranslation();
  const [count] = useState(seconds);
  return (
    <View style={styles.announcement}>
      <LiveText>{t('wearerAlert.countdown.announcement', {count})}</LiveText>
    </View>
  );
}

interface TimerProps {
  alert: WearerAlert;
  seconds: number;
  isOverdue: boolean;
  /** Undefined until the links are fetched. */
  guardianCount: number | undefined;
}

/** Takes the height that the buttons leave, and scrolls if that is too little. */
function Timer({
  alert,
  seconds,
  isOverdue,
  guardianCount,
}: TimerProps): ReactNode {
  const {t} = useTranslation();
  const {isCompact} = useLayout();
  const [ringSize, setRingSize] = useState(
    isCompact ? MIN_RING_SIZE : MAX_RING_SIZE,
  );

  function describeRecipients(): string {
    if (guardianCount === 0) {
      return t('wearerAlert.countdown.noGuardian');
    }
    if (isOverdue) {
      return t('wearerAlert.countdown.offline');
    }
    return guardianCount === undefined
      ? t('wearerAlert.countdown.unknownRecipients')
      : t('wearerAlert.countdown.recipients', {count: guardianCount});
  }

  return (
    <ScrollView
      tabIndex={0}
      style={styles.fill}
      contentContainerStyle={[styles.body, !isCompact && styles.spacious]}>
      <View>
        <LiveText
          role="heading"
          variant={isCompact ? 'headline' : 'display'}
          {...TEXT_PROPS}
          maxScale={1.1}>
          {t(`wearerAlert.countdown.titles.${alert.type}`)}
        </LiveText>
        <AppText {...TEXT_PROPS}>{describeRecipients()}</AppText>
      </View>
      <View
        style={styles.ringArea}
        onLayout={event => setRingSize(event.nativeEvent.layout.height)}>
        <RingGauge
          size={Math.max(MIN_RING_SIZE, ringSize)}
          fraction={seconds && (seconds * SECOND_MS) / COUNTDOWN_MS[alert.type]}
          color={COLORS.danger}
          value={String(seconds)}
          caption={t('wearerAlert.countdown.seconds', {count: seconds})}
        />
      </View>
      <View style={styles.position}>
        <Icon name="map-pin" size={20} color={COLORS.white} />
        <AppText {...TEXT_PROPS}>{describePosition(alert, t)}</AppText>
      </View>
    </ScrollView>
  );
}

export function Countdown({alert}: {alert: WearerAlert}): ReactNode {
  const {t} = useTranslation();
  const {isCompact} = useLayout();
  const {cancelAlert, sendAlert} = useWearerManagers().alertManager;
  const guardianCount = useAppSelector(selectActiveLinks)?.length;
  const nowMs = useNow(TICK_INTERVAL_MS);
  const seconds = Math.ceil(getRemainingCountdownMs(alert, nowMs) / SECOND_MS);
  const isOverdue = isConfirmationOverdue(alert, nowMs);

  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <Gradient colors={GRADIENTS.alarm.dark} />
      <SafeAreaView style={styles.fill}>
        <Timer
          alert={alert}
          seconds={seconds}
          isOverdue={isOverdue}
          guardianCount={guardianCount}
        />
        <View style={[styles.actions, !isCompact && styles.spacious]}>
          {guardianCount === 0 ? (
            <EmergencyCallButton variant="onDanger" size="small" />
          ) : (
            isOverdue && (
              <SmsButton alert={alert} variant="onDanger" size="small" />
            )
          )}
          <Button
            variant="safe"
            size="countdown"
            icon="check"
            label={t('wearerAlert.cancel.label')}
            onPress={() => cancelAlert(alert.id)}
          />
          <Button
            variant="dark"
            size="countdown"
            icon="siren"
            label={t('notifications.wearerAlert.sendAlert')}
            onPress={() => sendAlert(alert.id)}
          />
        </View>
      </SafeAreaView>
      <Announcement
        key={Math.ceil(seconds / ANNOUNCEMENT_INTERVAL_S)}
        seconds={seconds}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: COLORS.danger},
  fill: {flex: 1},
  body: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
  ringArea: {flexGrow: 1, height: MIN_RING_SIZE, maxHeight: MAX_RING_SIZE},
  actions: {gap: SPACING.md, padding: SPACING.md},
  spacious: {gap: SPACING.lg, padding: SPACING.lg},
  position: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  announcement: {position: 'absolute', opacity: 0, pointerEvents: 'none'},
});
