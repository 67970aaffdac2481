import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {COLORS, RADII, SPACING} from '../theme';
import {useLayout, useScaledFont} from '../theme/layout';
import {AppText} from './AppText';
import {Card} from './Card';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

/** An upper estimate of a Poppins letter's mean width, relative to fontSize. */
const LETTER_WIDTH_RATIO = 0.6;
const COLUMN_COUNTS = [4, 3, 2];

export interface Tile {
  label: string;
  icon: IconName;
  badge?: {count: number; label: string};
  onPress: () => void;
}

/** Returns the most columns that leave no gap in the grid and split no word. */
function useColumnCount(tiles: Tile[]): number {
  const gridWidth = useWindowDimensions().width - 2 * (SPACING.md + SPACING.sm);
  const words = tiles.flatMap(tile => tile.label.split(' '));
  const minColumnWidth =
    Math.max(...words.map(word => word.length)) *
      useScaledFont('label').fontSize *
      LETTER_WIDTH_RATIO +
    2 * SPACING.xs;
  return (
    COLUMN_COUNTS.find(
      count =>
        tiles.length % count === 0 && count * minColumnWidth <= gridWidth,
    ) ?? 1
  );
}

export function TileGrid({tiles}: {tiles: Tile[]}): ReactNode {
  const columnCount = useColumnCount(tiles);
  const {isCompact} = useLayout();
  const isWide = columnCount <= (isCompact ? 1 : 2);
  // Slightly under the exact share, so that rounding cannot wrap the last column.
  const width = `${99.9 / columnCount}%` as const;
  return (
    <Card style={styles.grid}>
      {tiles.map(({label, icon, badge, onPress}) => (
        <View key={label} style={[styles.cell, {width}]}>
          <Touchable
            labels={[label, badge?.label]}
            onPress={onPress}
            style={[styles.tile, isWide && styles.wideTile]}>
            <Icon name={icon} size={28} />
            <AppText variant="label" isCentered={!isWide}>
              {label}
            </AppText>
            {badge && (
              <View style={[styles.badge, !isWide && styles.corner]}>
                <AppText
                  variant="smallStrong"
                  color={COLORS.white}
                  maxScale={1.3}>
                  {badge.count}
                </AppText>
              </View>
            )}
          </Touchable>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: SPACING.sm},
  cell: {flexDirection: 'row', padding: SPACING.xs},
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 13,
    borderWidth: 1,
    borderColor: COLORS.divider,
    borderRadius: RADII.tile,
  },
  wideTile: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  badge: {
    alignItems: 'center',
    minWidth: 25,
    padding: 2,
    borderRadius: RADII.tile,
    backgroundColor: COLORS.primary,
  },
  corner: {position: 'absolute', top: 6, right: SPACING.sm},
});
