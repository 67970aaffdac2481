import type {ReactNode} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {COLORS, type TextVariant} from '../theme';
import {useScaledFont} from '../theme/layout';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  isCentered?: boolean;
  /** Overrides the variant's limit on the system's text size multiplier. */
  maxScale?: number;
}

export function AppText({
  variant = 'body',
  color = variant === 'small' ? COLORS.secondaryText : COLORS.text,
  isCentered,
  maxScale,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const font = useScaledFont(variant, maxScale);
  return (
    <Text
      allowFontScaling={false}
      style={[styles.text, font, {color}, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 1, maxWidth: '100%', includeFontPadding: false},
  centered: {textAlign: 'center'},
});
