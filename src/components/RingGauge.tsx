import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {COLORS} from '../theme';
import {AppText} from './AppText';

const RIM_WIDTH = 8;
const RING_WIDTH = 13;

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
  const centerSize = size - 2 * (RIM_WIDTH + RING_WIDTH);
  const valueSize = centerSize * (value.length > 2 ? 0.25 : 0.38);
  const fittedSize = Math.min(valueSize, (centerSize * 1.6) / value.length);
  const captionSize = Math.min(20, Math.max(14, centerSize * 0.15));
  const center = {cx: size / 2, cy: size / 2};
  const ring = {
    ...center,
    r: (centerSize + RING_WIDTH) / 2,
    strokeWidth: RING_WIDTH,
  };
  const circumference = 2 * Math.PI * ring.r;
  return (
    <View
      accessible
      role="img"
      aria-label={`${value} ${caption}`}
      style={[styles.gauge, {width: size, height: size}]}>
      <View style={[StyleSheet.absoluteFill, styles.drawing]}>
        <Svg width={size} height={size}>
          <Circle {...center} r={size / 2} fill={COLORS.white} />
          <Circle {...ring} fill="none" stroke={COLORS.divider} />
          <Circle
            {...ring}
            fill="none"
            stroke={color}
            strokeDasharray={[fraction * circumference, circumference]}
          />
          <Circle {...center} r={centerSize / 2 + 1} fill={COLORS.text} />
        </Svg>
      </View>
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
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: {alignItems: 'center', alignSelf: 'center', justifyContent: 'center'},
  // The stroke of an SVG circle starts at 3 o'clock.
  drawing: {transform: [{rotate: '-90deg'}]},
});
