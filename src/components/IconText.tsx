import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING, type TextVariant} from '../theme';
import {useLayout} from '../theme/layout';
import {AppText} from './AppText';
import type {ChipAppearance} from './Chip';
import {IconBadge} from './Icon';

interface IconTextProps extends ChipAppearance {
  text: string;
  variant?: TextVariant;
}

export function IconText({
  icon,
  tone,
  text,
  variant,
}: IconTextProps): ReactNode {
  const {isStacked} = useLayout();
  return (
    <View style={!isStacked && styles.row}>
      <IconBadge name={icon} tone={tone} size={36} />
      <AppText variant={variant}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
});
