import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme';
import {useLayout} from '../theme/layout';
import {AppText} from './AppText';
import type {ChipAppearance} from './Chip';
import {IconBadge} from './Icon';

export function IconText({
  icon,
  tone,
  text,
}: ChipAppearance & {text: string}): ReactNode {
  const {isStacked} = useLayout();
  return (
    <View style={!isStacked && styles.row}>
      <IconBadge name={icon} tone={tone} size={36} />
      <AppText>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
});
