import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import ToggleSwitch from 'toggle-switch-react-native';
import {useReducedMotion} from '../hooks/useReducedMotion';
import {COLORS, SPACING} from '../theme';
import {useLayout} from '../theme/layout';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const ANIMATION_DURATION_MS = 150;
/** ToggleSwitch starts its animation in `render`, where 0 would set state. */
const REDUCED_DURATION_MS = 1;

/** ToggleSwitch has no role or state, so only the row around it takes input. */
const DECORATION_PROPS = {'aria-hidden': true, inert: true};

interface ToggleRowProps {
  label: string;
  description?: string;
  /** Names the subject for a screen reader, where switches share a label. */
  subject?: string;
  isOn: boolean;
  isBusy?: boolean;
  onToggle: (isOn: boolean) => void;
}

export function ToggleRow({
  label,
  description,
  subject,
  isOn,
  isBusy = false,
  onToggle,
}: ToggleRowProps): ReactNode {
  const {isStacked} = useLayout();
  const isMotionReduced = useReducedMotion();
  const stateIcon = isOn ? <Icon name="check" size={18} /> : null;
  return (
    <Touchable
      role="switch"
      labels={[label, subject, description]}
      aria-checked={isOn}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : () => onToggle(!isOn)}
      style={[styles.control, !isStacked && styles.row]}>
      <View style={!isStacked && styles.labels}>
        <AppText>{label}</AppText>
        {description !== undefined && (
          <AppText variant="small">{description}</AppText>
        )}
      </View>
      <View {...DECORATION_PROPS} style={styles.decoration}>
        <ToggleSwitch
          isOn={isOn}
          disabled
          size="large"
          onColor={COLORS.primary}
          offColor={COLORS.inputBorder}
          animationSpeed={
            isMotionReduced ? REDUCED_DURATION_MS : ANIMATION_DURATION_MS
          }
          useNativeDriver={false}
          icon={
            isBusy ? <ActivityIndicator color={COLORS.primary} /> : stateIcon
          }
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: {gap: SPACING.sm},
  row: {flexDirection: 'row', alignItems: 'center'},
  labels: {flex: 1},
  decoration: {pointerEvents: 'none'},
});
