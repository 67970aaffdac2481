import {
  Lucide,
  type LucideIconName,
} from '@react-native-vector-icons/lucide/static';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, SIZES, TONES, type Tone} from '../theme';

export type IconName = LucideIconName;

interface IconProps {
  name: IconName;
  size?: number;
}

/** Decorative: the text beside an icon carries its meaning. */
export function Icon({
  name,
  size = SIZES.icon,
  color = COLORS.primary,
}: IconProps & {color?: string}): ReactNode {
  return (
    <View aria-hidden>
      <Lucide name={name} size={size} color={color} />
    </View>
  );
}

export function IconBadge({
  name,
  size = 44,
  tone = 'info',
}: IconProps & {tone?: Tone}): ReactNode {
  const {color, fill} = TONES[tone];
  const shape = {width: size, height: size, borderRadius: size / 2};
  return (
    <View style={[styles.badge, shape, {backgroundColor: fill}]}>
      <Icon name={name} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {alignItems: 'center', justifyContent: 'center'},
});
