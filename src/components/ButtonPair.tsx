import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme';
import {useLayout} from '../theme/layout';

/** Two buttons of equal width, side by side where they fit. */
export function ButtonPair({
  children: [first, second],
}: {
  children: [ReactElement, ReactElement];
}): ReactNode {
  const isRow = !useLayout().isStacked;
  return (
    <View style={[styles.pair, isRow && styles.row]}>
      <View style={isRow && styles.column}>{first}</View>
      <View style={isRow && styles.column}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {gap: SPACING.md},
  row: {flexDirection: 'row'},
  column: {flex: 1},
});
