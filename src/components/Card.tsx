import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {COLORS, RADII, SPACING} from '../theme';
import {AppText} from './AppText';

interface CardProps {
  title?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({title, style, children}: CardProps): ReactNode {
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <AppText
          role="heading"
          aria-level={2}
          variant="title"
          color={COLORS.primary}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

/** One part of a card whose rows a virtualized list renders separately. */
export function CardSegment({
  position,
  children,
}: {
  position: 'top' | 'middle' | 'bottom';
  children?: ReactNode;
}): ReactNode {
  return <View style={[styles.card, styles[position]]}>{children}</View>;
}

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: COLORS.white,
  },
  top: {
    paddingBottom: SPACING.md,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  // The overlap hides the seam that rounding to physical pixels can leave.
  middle: {gap: 0, marginTop: -1, paddingVertical: 0, borderRadius: 0},
  bottom: {
    marginTop: -1,
    paddingTop: SPACING.sm,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  divider: {height: 1, backgroundColor: COLORS.divider},
});
