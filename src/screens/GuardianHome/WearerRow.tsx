import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Alert} from '../../../domain/alert';
import type {Wearer} from '../../../domain/wearer';
import {AppText} from '../../components/AppText';
import {CardSegment, Divider} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {Touchable} from '../../components/Touchable';
import {selectWearerEmergency} from '../../core/urgentAlerts';
import {useAlertOpener} from '../../hooks/useAlertOpener';
import {useAppSelector} from '../../hooks/useStore';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import {useWearerChips} from '../../hooks/useWearerChips';
import {useAppNavigation} from '../../navigation/routes';
import {COLORS, SPACING} from '../../theme';
import {useLayout} from '../../theme/layout';
import {describeResponse} from '../common/describeResponse';

function useDetails(
  {vest, lastSeenAt}: Wearer,
  alert: Alert | undefined,
): string {
  const {t} = useTranslation();
  const {formatAge} = useTimeFormat();
  const batteryPct = vest?.batteryPct ?? null;
  const seenText = lastSeenAt
    ? t('wearers.seen', {age: formatAge(lastSeenAt)})
    : t('wearers.neverSeen');
  const timeText = alert
    ? t(alert.type === 'fall' ? 'wearers.fell' : 'wearers.askedForHelp', {
        age: formatAge(alert.occurredAt),
      })
    : seenText;
  return batteryPct === null
    ? timeText
    : `${t('vest.batteryPct', {batteryPct})} · ${timeText}`;
}

export const WearerRow = memo(function WearerRow({
  wearer,
}: {
  wearer: Wearer;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const openAlert = useAlertOpener();
  const isRow = !useLayout().isStacked;
  const alert = useAppSelector(state =>
    selectWearerEmergency(state, wearer.id),
  );
  const chips = useWearerChips(wearer);
  const details = useDetails(wearer, alert);
  const response = alert && describeResponse(alert, t);

  return (
    <CardSegment position="middle">
      <Divider />
      <Touchable
        labels={[
          wearer.displayName,
          details,
          response,
          ...chips.map(chip => chip.label),
        ]}
        onPress={() =>
          alert
            ? openAlert(alert.id)
            : navigation.navigate('WearerDetail', {wearerId: wearer.id})
        }
        style={[styles.item, isRow && styles.row]}>
        <View style={isRow && styles.labels}>
          <AppText variant="strong">{wearer.displayName}</AppText>
          <AppText variant="small">{details}</AppText>
          {alert && (
            <AppText
              variant="label"
              color={alert.state === 'sent' ? COLORS.danger : COLORS.success}>
              {response}
            </AppText>
          )}
        </View>
        <View style={[styles.chips, isRow && styles.trailingChips]}>
          {chips.map(chip => (
            <Chip key={chip.label} {...chip} />
          ))}
        </View>
      </Touchable>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  item: {gap: SPACING.sm, paddingVertical: 14},
  row: {flexDirection: 'row', alignItems: 'center'},
  labels: {flex: 1},
  chips: {alignItems: 'flex-start', gap: SPACING.xs},
  trailingChips: {alignItems: 'flex-end', maxWidth: '55%'},
});
