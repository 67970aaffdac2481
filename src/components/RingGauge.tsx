import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {CircularProgress} from 'react-native-circular-progress';
import {COLORS} from '../theme';
import {AppText} from './AppText';

const MAX_RIM_WIDTH = 8;
const MAX_RING_WIDTH = 13;

export interface RingGaugeProps {
  /** From 0 to 1. */
  fraction: number;
  color: string;
  value: string;
  caption: string;
}

/** Its text is sized by `size`, since it must fit in the centre. */
export function RingGauge({
  fraction,
  color,
  value,
  caption,
  size,
}: RingGaugeProps & {size: number}): ReactNode {
  const rimWidth = Math.min(MAX_RIM_WIDTH, Math.floor(size * 0.05));
  const ringWidth = Math.min(MAX_RING_WIDTH, Math.floor(size * 0.085));
  const centerSize = size - 2 * (rimWidth + ringWidth);
  const valueSize = centerSize * (/^\d+$/.test(value) ? 0.38 : 0.25);
  const fittedSize = Math.min(valueSize, (centerSize * 1.6) / value.length);
  const captionSize = Math.min(20, Math.max(14, centerSize * 0.15));
  return (
    <View
      accessible
      role="img"
      aria-label={`${value} ${caption}`}
      style={[styles.rim, {padding: rimWidth, borderRadius: size / 2}]}>
      <CircularProgress
        size={size - 2 * rimWidth}
        width={ringWidth}
        fill={fraction * 100}
        rotation={0}
        tintColor={color}
        backgroundColor={COLORS.divider}
        childrenContainerStyle={styles.center}>
        {() => (
          <>
            <AppText
              variant="strong"
              color={COLORS.white}
              style={{fontSize: fittedSize, lineHeight: fittedSize * 1.25}}>
              {value}
            </AppText>
            <AppText
              color={COLORS.white}
              style={{fontSize: captionSize, lineHeight: captionSize * 1.4}}>
              {caption}
            </AppText>
          </>
        )}
      </CircularProgress>
    </View>
  );
}

const styles = StyleSheet.create({
  rim: {alignSelf: 'center', backgroundColor: COLORS.white},
  // The shadow covers the antialiased seam between the ring and its centre.
  center: {backgroundColor: COLORS.text, boxShadow: `0 0 0 1px ${COLORS.text}`},
});
