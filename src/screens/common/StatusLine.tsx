import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {selectProtection, selectRole} from '../../core/protection';
import {useAppSelector} from '../../hooks/useStore';
import {useAppNavigation} from '../../navigation/routes';
import {COLORS, SPACING} from '../../theme';
import {useLayout} from '../../theme/layout';

const APPEARANCES = {
  protected: {icon: 'shield-check', color: COLORS.success},
  pending: {icon: 'shield-ellipsis', color: COLORS.secondaryText},
  unprotected: {icon: 'shield-alert', color: COLORS.danger},
} as const;

export function StatusLine(): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {isStacked} = useLayout();
  const role = useAppSelector(selectRole);
  const {status, problemCount} = useAppSelector(selectProtection);
  const {icon, color} = APPEARANCES[status];
  const title = t(`checklist.status.${role}.${status}`);
  const caption =
    problemCount > 0
      ? t('checklist.problemCount', {count: problemCount})
      : t('checklist.open');
  return (
    <Touchable
      labels={[title, caption]}
      onPress={() => navigation.navigate('Checklist')}>
      <View style={[styles.line, !isStacked && styles.row]}>
        <Icon name={icon} size={26} color={color} />
        <AppText variant="title" color={color} isCentered>
          {title}
        </AppText>
      </View>
      <View style={[styles.line, styles.row]}>
        <AppText variant="label" color={COLORS.primary} isCentered>
          {caption}
        </AppText>
        <Icon name="chevron-right" size={18} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {alignItems: 'center', justifyContent: 'center', gap: SPACING.xs},
  row: {flexDirection: 'row'},
});
