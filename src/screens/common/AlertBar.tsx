import {useIsFocused, useRoute} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {LiveText} from '../../components/LiveText';
import {Touchable} from '../../components/Touchable';
import {selectIsAlertSounding} from '../../core/announcements.slice';
import {selectUnansweredAlerts} from '../../core/urgentAlerts';
import {useAlertOpener} from '../../hooks/useAlertOpener';
import {useGuardianManager} from '../../hooks/useRuntime';
import {useAppSelector} from '../../hooks/useStore';
import {COLORS, RADII, SIZES, SPACING} from '../../theme';
import {useLayout} from '../../theme/layout';

/** The bar does not scroll, so it must leave room for the screen below it. */
const TEXT_PROPS = {color: COLORS.white, maxScale: 1.2};

/** Shows a guardian the unanswered alerts, other than the one that is open. */
export function AlertBar(): ReactNode {
  const {t} = useTranslation();
  const {params} = useRoute();
  const isFocused = useIsFocused();
  const {isCompact} = useLayout();
  const openAlert = useAlertOpener();
  const {markAlertSeen} = useGuardianManager();
  const alerts = useAppSelector(selectUnansweredAlerts).filter(
    ({id}) => !shallowEqual(params, {alertId: id}),
  );
  const isSounding = useAppSelector(state =>
    alerts.some(({id}) => selectIsAlertSounding(state, id)),
  );
  const [alert] = alerts;
  if (!alert || !isFocused) {
    return null;
  }

  const title = t(`notifications.guardianAlert.${alert.type}`, {
    name: alert.wearer.displayName,
  });
  const caption =
    alerts.length > 1
      ? t('guardianAlert.otherAlerts', {count: alerts.length - 1})
      : t('guardianAlert.respond');
  return (
    <View style={styles.bar}>
      <Touchable
        labels={[title, caption]}
        onPress={() => openAlert(alert.id)}
        style={styles.alert}>
        {!isCompact && <Icon name="siren" size={28} color={COLORS.white} />}
        <View style={styles.labels}>
          <LiveText variant="strong" {...TEXT_PROPS}>
            {title}
          </LiveText>
          <LiveText variant="small" {...TEXT_PROPS}>
            {caption}
          </LiveText>
        </View>
        {!isSounding && <Icon name="chevron-right" color={COLORS.white} />}
      </Touchable>
      {isSounding && (
        <Touchable
          labels={[t('alert.stopSound')]}
          onPress={() => alerts.forEach(({id}) => markAlertSeen(id))}
          style={styles.silence}>
          <Icon name="volume-x" size={26} color={COLORS.white} />
          {!isCompact && (
            <AppText variant="smallStrong" {...TEXT_PROPS} isCentered>
              {t('alert.stopSound')}
            </AppText>
          )}
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginHorizontal: SPACING.md,
    marginTop: SPACING.sm,
    borderWidth: 2,
    borderColor: COLORS.white,
    borderRadius: RADII.header,
    backgroundColor: COLORS.danger,
    overflow: 'hidden',
  },
  alert: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  labels: {flex: 1},
  silence: {
    justifyContent: 'center',
    alignItems: 'center',
    minWidth: SIZES.control,
    maxWidth: '38%',
    padding: SPACING.sm,
    backgroundColor: COLORS.text,
  },
});
