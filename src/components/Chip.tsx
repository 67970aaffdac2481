import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII, SPACING, TONES, type Tone} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

export interface ChipAppearance {
  tone: Tone;
  icon: IconName;
}

export interface ChipProps extends ChipAppearance {
  label: string;
}

export function Chip({label, tone, icon}: ChipProps): ReactNode {
  const {color, fill} = TONES[tone];
  return (
    <View style={[styles.chip, {backgroundColor: fill}]}>
      <Icon name={icon} size={17} color={color} />
      <AppText variant="smallStrong" maxScale={1.7} color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.header,
  },
});
