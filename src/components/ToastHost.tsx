import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import {SECOND_MS} from '../../domain/time';
import {useReducedMotion} from '../hooks/useReducedMotion';
import {COLORS, RADII, SPACING} from '../theme';
import {FontScaleContext, useLayout, useTextScale} from '../theme/layout';
import {Notice} from './Notice';

const DURATIONS_MS = {info: 4 * SECOND_MS, error: 10 * SECOND_MS};
/** Keeps the buttons that are pinned to the bottom of a screen visible. */
const FOOTER_CLEARANCE = 170;
const COMPACT_FOOTER_CLEARANCE = 110;
/** A toast cannot scroll. */
const MAX_TEXT_SCALE = 1.4;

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
        <Notice
          tone={type === 'error' ? 'warning' : 'info'}
          title={text1 ?? ''}
        />
      </View>
    )
  );
}

const RENDERERS = {info: renderToast, error: renderToast};

export function ToastHost(): ReactNode {
  const {bottom} = useSafeAreaInsets();
  const clearance = useLayout().isCompact
    ? COMPACT_FOOTER_CLEARANCE
    : FOOTER_CLEARANCE;
  const isMotionReduced = useReducedMotion();
  return (
    <FontScaleContext value={useTextScale(MAX_TEXT_SCALE)}>
      <Toast
        config={RENDERERS}
        position="bottom"
        bottomOffset={bottom + clearance}
        swipeable={false}
        animationConfig={{type: 'timing', duration: isMotionReduced ? 0 : 200}}
      />
    </FontScaleContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: SPACING.md,
    borderRadius: RADII.tile,
    boxShadow: `0 4px 16px ${COLORS.scrim}`,
    // The controls below it must keep working.
    pointerEvents: 'none',
  },
});
