import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {COLORS, SIZES, SPACING} from '../theme';
import {useLayout} from '../theme/layout';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const {primary, danger, success, text, white} = COLORS;
const transparent = 'transparent';

const VARIANTS = {
  primary: {color: white, backgroundColor: primary, borderColor: primary},
  secondary: {color: primary, backgroundColor: white, borderColor: primary},
  danger: {color: white, backgroundColor: danger, borderColor: danger},
  onDanger: {color: danger, backgroundColor: white, borderColor: white},
  safe: {color: success, backgroundColor: white, borderColor: white},
  dark: {color: white, backgroundColor: text, borderColor: white},
  link: {color: primary, borderColor: transparent},
  dangerLink: {color: danger, borderColor: transparent},
} as const;

const BUTTON_SIZES = {
  small: {minHeight: SIZES.minTarget, textVariant: 'button', iconSize: 20},
  regular: {minHeight: SIZES.control, textVariant: 'button', iconSize: 22},
  large: {
    minHeight: SIZES.largeButton,
    textVariant: 'largeButton',
    iconSize: 26,
  },
  countdown: {
    minHeight: SIZES.countdownButton,
    textVariant: 'largeButton',
    iconSize: 32,
  },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Shown below the label. */
  caption?: string;
  /** Names the subject for a screen reader, where buttons share a label. */
  subject?: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof BUTTON_SIZES;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  caption,
  subject,
  icon,
  variant = 'primary',
  size = variant === 'link' || variant === 'dangerLink' ? 'small' : 'regular',
  isBusy = false,
}: ButtonProps): ReactNode {
  const {isStacked} = useLayout();
  const {color, ...surface} = VARIANTS[variant];
  const {minHeight, textVariant, iconSize} = BUTTON_SIZES[size];
  return (
    <Touchable
      labels={[label, caption, subject]}
      aria-busy={isBusy}
      // A disabled control would lose the screen reader's focus.
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        surface,
        {minHeight, borderRadius: minHeight / 2},
      ]}>
      <View style={styles.content}>
        {isBusy && <ActivityIndicator aria-hidden color={color} />}
        {icon && !isBusy && !isStacked && (
          <Icon name={icon} size={iconSize} color={color} />
        )}
        <AppText variant={textVariant} color={color} isCentered>
          {label}
        </AppText>
      </View>
      {caption !== undefined && (
        <AppText variant="label" color={color} maxScale={1.3} isCentered>
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
