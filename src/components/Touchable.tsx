import type {ReactNode, Ref} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import {PRESSED_OPACITY, SIZES} from '../theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  ref?: Ref<View>;
  /** The parts of the accessible name. Empty parts are omitted. */
  labels: (string | null | undefined)[];
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a name, a minimum size and feedback. */
export function Touchable({
  labels,
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={labels.filter(Boolean).join(', ')}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: SIZES.minTarget, minHeight: SIZES.minTarget},
  pressed: {opacity: PRESSED_OPACITY},
});
