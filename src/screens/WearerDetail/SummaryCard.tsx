import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Wearer} from '../../../domain/wearer';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {GaugeSpacer} from '../../components/GaugeHero';
import {Notice} from '../../components/Notice';
import {selectActiveAlerts} from '../../core/serverData/selectors';
import {useAppSelector} from '../../hooks/useStore';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import {useWearerChips} from '../../hooks/useWearerChips';
import {SPACING} from '../../theme';
import {AlertNotice} from '../common/AlertNotice';
import {CallButton} from '../common/CallButton';
import {ProblemNotices} from '../common/ProblemNotices';
import {VestProblemNotices} from '../common/VestProblemNotices';

export function SummaryCard({wearer}: {wearer: Wearer}): ReactNode {
  const {t} = useTranslation();
  const {formatAge} = useTimeFormat();
  const chips = useWearerChips(wearer);
  const alerts = useAppSelector(selectActiveAlerts).filter(
    alert => alert.wearer.id === wearer.id,
  );
  return (
    <Card>
      <GaugeSpacer />
      <View>
        <AppText role="heading" aria-level={2} variant="headline" isCentered>
          {wearer.displayName}
        </AppText>
        {wearer.lastSeenAt !== null && (
          <AppText variant="small" isCentered>
            {t('wearers.lastSeen', {age: formatAge(wearer.lastSeenAt)})}
          </AppText>
        )}
      </View>
      <View style={styles.chips}>
        {chips.map(chip => (
          <Chip key={chip.label} {...chip} />
        ))}
        {wearer.vest?.armed && (
          <Chip tone="info" icon="shield-check" label={t('vest.armed')} />
        )}
      </View>
      {alerts.map(alert => (
        <AlertNotice key={alert.id} alert={alert} />
      ))}
      <ProblemNotices problems={['offline']} />
      {wearer.status === 'offline' && (
        <Notice tone="warning" title={t('notifications.wearer.offline')} />
      )}
      {wearer.vest && <VestProblemNotices vest={wearer.vest} />}
      {wearer.phone !== null && (
        <CallButton phone={wearer.phone} label={t('wearers.call')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
