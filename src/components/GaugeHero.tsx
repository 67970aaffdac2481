import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {COLORS, SPACING} from '../theme';
import {useLayout, useTextScale} from '../theme/layout';
import {AppText} from './AppText';
import type {Fact} from './FactList';
import {RingGauge, type RingGaugeProps} from './RingGauge';

const GAUGE_SIZE = 144;
const COMPACT_GAUGE_SIZE = 122;
const CARD_OVERLAP = 32;
/** Keeps the status line below the gauge on the first screenful. */
const MAX_SCALE = 1.4;
/** The window width that the gauge and both figures need at a scale of 1. */
const ROW_WIDTH = 320;

function useMaxScale(): number {
  const {width} = useWindowDimensions();
  return useLayout().isStacked
    ? MAX_SCALE
    : Math.min(MAX_SCALE, width / ROW_WIDTH);
}

function Figure({label, value}: Fact): ReactNode {
  const {isCompact, isStacked} = useLayout();
  const textProps = {
    color: COLORS.white,
    maxScale: useMaxScale(),
    isCentered: true,
  };
  return (
    <View accessible style={!isStacked && styles.figure}>
      <AppText variant={isCompact ? 'smallStrong' : 'strong'} {...textProps}>
        {value}
      </AppText>
      <AppText variant="small" {...textProps}>
        {label}
      </AppText>
    </View>
  );
}

interface GaugeHeroProps {
  gauge: RingGaugeProps;
  leftFigure: Fact;
  rightFigure: Fact;
}

/** A gauge that overlaps the card below it, which starts with a GaugeSpacer. */
export function GaugeHero({
  gauge,
  leftFigure,
  rightFigure,
}: GaugeHeroProps): ReactNode {
  const {isCompact, isStacked} = useLayout();
  const size =
    (isCompact ? COMPACT_GAUGE_SIZE : GAUGE_SIZE) * useTextScale(useMaxScale());
  const ring = <RingGauge {...gauge} size={size} />;
  return (
    <View style={styles.hero}>
      <View style={[styles.row, isStacked && styles.wrappingRow]}>
        <Figure {...leftFigure} />
        {!isStacked && ring}
        <Figure {...rightFigure} />
      </View>
      {isStacked && ring}
    </View>
  );
}

export function GaugeSpacer(): ReactNode {
  return <View style={styles.spacer} />;
}

const styles = StyleSheet.create({
  hero: {gap: SPACING.md, marginBottom: -CARD_OVERLAP - SPACING.md},
  row: {flexDirection: 'row', alignItems: 'center'},
  wrappingRow: {
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    gap: SPACING.md,
  },
  figure: {flex: 1, marginBottom: CARD_OVERLAP + SPACING.md},
  spacer: {height: CARD_OVERLAP - SPACING.lg - SPACING.xs},
});
