import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ActivityDay} from '../../../../domain/activityDays';
import {HOUR_MS, toIsoTime} from '../../../../domain/time';
import {AppText} from '../../../components/AppText';
import {IconBadge} from '../../../components/Icon';
import {useTimeFormat} from '../../../hooks/useTimeFormat';
import {COLORS, SPACING} from '../../../theme';
import {useLayout} from '../../../theme/layout';

const MIN_AXIS_MS = 8 * HOUR_MS;
const MARKER_SIZE = 28;

const fallMarker = <IconBadge name="siren" tone="danger" size={MARKER_SIZE} />;

interface BarProps {
  weekday: string;
  hours: string;
  length: `${number}%`;
  hasFall: boolean;
}

function VerticalBar({weekday, hours, length, hasFall}: BarProps): ReactNode {
  return (
    <View style={styles.column}>
      <AppText variant="smallStrong">{hours}</AppText>
      <View style={[styles.track, styles.verticalTrack]}>
        <View style={[styles.fill, {height: length}]} />
      </View>
      <AppText variant="small">{weekday}</AppText>
      {hasFall && fallMarker}
    </View>
  );
}

function HorizontalBar({weekday, hours, length, hasFall}: BarProps): ReactNode {
  return (
    <View>
      <View style={styles.row}>
        <AppText variant="small" style={styles.weekday}>
          {weekday}
        </AppText>
        {hasFall && fallMarker}
        <AppText variant="smallStrong">{hours}</AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, styles.horizontalFill, {width: length}]} />
      </View>
    </View>
  );
}

export function ActivityChart({days}: {days: ActivityDay[]}): ReactNode {
  const {t, i18n} = useTranslation();
  const {formatDay, formatWeekday} = useTimeFormat();
  const {isCompact} = useLayout();
  const Bar = isCompact ? HorizontalBar : VerticalBar;
  const axisMs = Math.max(MIN_AXIS_MS, ...days.map(day => day.armedMs));
  const formatHours = ({armedMs}: ActivityDay): string =>
    (armedMs / HOUR_MS).toLocaleString(i18n.language, {
      maximumFractionDigits: 1,
    });
  const describeDay = (day: ActivityDay): string =>
    t(day.fallCount > 0 ? 'activity.dayWithFalls' : 'activity.day', {
      day: formatDay(toIsoTime(day.startMs)),
      hours: formatHours(day),
      count: day.fallCount,
    });

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={days.map(describeDay).join(' ')}
        style={isCompact ? styles.rows : styles.columns}>
        {days.map(day => (
          <Bar
            key={day.startMs}
            weekday={formatWeekday(toIsoTime(day.startMs))}
            hours={formatHours(day)}
            length={`${(100 * day.armedMs) / axisMs}%`}
            hasFall={day.fallCount > 0}
          />
        ))}
      </View>
      {days.some(day => day.fallCount > 0) && (
        <View style={styles.row}>
          {fallMarker}
          <AppText variant="small">{t('activity.fallLegend')}</AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row'},
  column: {flex: 1, alignItems: 'center', gap: SPACING.xs},
  rows: {gap: SPACING.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  weekday: {flex: 1},
  track: {borderRadius: SPACING.sm, backgroundColor: COLORS.background},
  verticalTrack: {justifyContent: 'flex-end', width: MARKER_SIZE, height: 120},
  fill: {borderRadius: SPACING.sm, backgroundColor: COLORS.primary},
  horizontalFill: {height: 12},
});
