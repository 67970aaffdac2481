import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADII, SPACING, TONES, type Tone} from '../theme';
import {useLayout} from '../theme/layout';
import {AppText} from './AppText';

export interface Fact {
  label: string;
  value: string;
  tone?: Tone;
}

function FactRow({label, value, tone = 'info'}: Fact): ReactNode {
  const {isStacked, isCompact} = useLayout();
  const {color, fill} = TONES[tone];
  const variant = isCompact && !isStacked ? 'smallStrong' : 'strong';
  return (
    <View accessible style={!isStacked && styles.row}>
      <View style={[styles.pill, !isStacked && styles.labelPill]}>
        <AppText variant={variant} style={!isStacked && styles.labelText}>
          {label}
        </AppText>
      </View>
      <View
        style={[
          styles.pill,
          styles.valuePill,
          isStacked ? styles.indented : styles.half,
          {backgroundColor: fill},
        ]}>
        <AppText variant={variant} color={color}>
          {value}
        </AppText>
      </View>
    </View>
  );
}

/** Labels and values as facing half pills, which reach the edges of a Card. */
export function FactList({facts}: {facts: Fact[]}): ReactNode {
  return (
    <View style={styles.list}>
      {facts.map(fact => (
        <FactRow key={fact.label} {...fact} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: 6, marginHorizontal: -SPACING.lg},
  row: {flexDirection: 'row', gap: 14},
  half: {flex: 1},
  indented: {marginLeft: SPACING.lg},
  pill: {
    justifyContent: 'center',
    minHeight: 46,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  labelPill: {
    flex: 1,
    borderTopRightRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    backgroundColor: COLORS.background,
  },
  labelText: {textAlign: 'right'},
  valuePill: {
    borderTopLeftRadius: RADII.card,
    borderBottomLeftRadius: RADII.card,
  },
});
