import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {COLORS, SPACING} from '../theme';
import {useLayout} from '../theme/layout';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

export interface MenuRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  /** Set for a row that discloses content below itself. */
  isExpanded?: boolean;
  isBusy?: boolean;
  onPress: () => void;
}

export function MenuRow({
  label,
  description,
  icon,
  isExpanded,
  isBusy = false,
  onPress,
}: MenuRowProps): ReactNode {
  const {isStacked} = useLayout();
  const disclosureIcon = isExpanded ? 'chevron-up' : 'chevron-down';
  return (
    <Touchable
      labels={[label, description]}
      aria-expanded={isExpanded}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : () => onPress()}
      style={styles.row}>
      {icon && !isStacked && <Icon name={icon} size={24} />}
      <View style={styles.labels}>
        <AppText variant={isExpanded ? 'strong' : 'body'}>{label}</AppText>
        {description !== undefined && (
          <AppText variant="small">{description}</AppText>
        )}
      </View>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={COLORS.primary} />
      ) : (
        <Icon
          name={isExpanded === undefined ? 'chevron-right' : disclosureIcon}
          color={COLORS.secondaryText}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  labels: {flex: 1},
});
