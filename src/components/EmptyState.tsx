import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, SPACING, type Tone} from '../theme';
import {AppText} from './AppText';
import {IconBadge, type IconName} from './Icon';
import {LiveText} from './LiveText';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
}

/** Stands where content would be, and says what to do next. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <IconBadge name={icon} tone={tone} size={72} />
      <LiveText role="heading" aria-level={2} variant="title" isCentered>
        {title}
      </LiveText>
      {message !== undefined && (
        <AppText color={COLORS.secondaryText} isCentered>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md},
});
