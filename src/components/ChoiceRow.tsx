import type {ReactNode, Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADII, SIZES, SPACING, TONES} from '../theme';
import {useLayout} from '../theme/layout';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const MARKS = {
  radio: {checked: 'circle-check', unchecked: 'circle'},
  checkbox: {checked: 'square-check', unchecked: 'square'},
} as const;

interface ChoiceRowProps {
  ref?: Ref<View>;
  role: keyof typeof MARKS;
  label: string;
  description?: string;
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  ref,
  role,
  label,
  description,
  isChecked,
  onPress,
}: ChoiceRowProps): ReactNode {
  const isRow = !useLayout().isStacked;
  return (
    <Touchable
      ref={ref}
      role={role}
      labels={[label, description]}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.choice, isRow && styles.row, isChecked && styles.checked]}>
      <Icon
        name={MARKS[role][isChecked ? 'checked' : 'unchecked']}
        size={28}
        color={isChecked ? COLORS.primary : COLORS.inputBorder}
      />
      <View style={isRow && styles.labels}>
        <AppText variant={description ? 'strong' : 'body'}>{label}</AppText>
        {description !== undefined && (
          <AppText variant="small">{description}</AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: {
    minHeight: SIZES.control,
    padding: SPACING.md,
    borderWidth: 2,
    borderColor: COLORS.divider,
    borderRadius: RADII.tile,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  checked: {borderColor: COLORS.primary, backgroundColor: TONES.info.fill},
  labels: {flexShrink: 1},
});
