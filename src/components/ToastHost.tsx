import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import {SECOND_MS} from '../../domain/time';
import {useReducedMotion} from '../hooks/useReducedMotion';
import {COLORS, RADII, SPACING} from '../theme';
import {Icon} from './Icon';
import {LiveText} from './LiveText';

const DURATIONS_MS = {info: 4 * SECOND_MS, error: 10 * SECOND_MS};

export function showToast(type: 'info' | 'error', message: string): void {
  Toast.show({type, text1: message, visibilityTime: DURATIONS_MS[type]});
}

export function hideToast(): void {
  Toast.hide();
}

function renderToast({
  type,
  text1,
  isVisible,
}: ToastConfigParams<unknown>): ReactNode {
  return (
    isVisible && (
      <View style={styles.toast}>
        <Icon
          name={type === 'error' ? 'circle-alert' : 'info'}
          color={COLORS.white}
        />
        <LiveText variant="strong" color={COLORS.white} maxScale={1.5}>
          {text1 ?? ''}
        </LiveText>
      </View>
    )
  );
}

const RENDERERS = {info: renderToast, error: renderToast};

export function ToastHost(): ReactNode {
  const {bottom} = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={RENDERERS}
      position="bottom"
      bottomOffset={bottom + SPACING.md}
      swipeable={false}
      animationConfig={{type: 'timing', duration: isMotionReduced ? 0 : 200}}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACING.md,
    marginHorizontal: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: COLORS.text,
    // It can lie over "I need help", which must keep working.
    pointerEvents: 'none',
  },
});
