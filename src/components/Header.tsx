import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {COLORS, RADII, SIZES, SPACING} from '../theme';
import {useLayout} from '../theme/layout';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const TEXT_PROPS = {
  variant: 'title',
  color: COLORS.white,
  maxScale: 1.3,
} as const;

interface HeaderProps {
  title: string;
  /** Without it, the logo takes the place of the Back button. */
  onBack?: () => void;
}

export function Header({title, onBack}: HeaderProps): ReactNode {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  const {isStacked} = useLayout();
  const leadingLabel = t(onBack ? 'common.back' : 'common.appName');
  const leadingContent = (
    <>
      <Icon
        name={onBack ? 'chevron-left' : 'shield-plus'}
        size={isStacked ? 34 : 26}
        color={COLORS.white}
      />
      {!isStacked && <AppText {...TEXT_PROPS}>{leadingLabel}</AppText>}
    </>
  );
  return (
    <View style={styles.edge}>
      <View style={[styles.bar, {paddingTop: top + SPACING.xs}]}>
        {onBack ? (
          <Touchable
            labels={[leadingLabel]}
            onPress={onBack}
            style={styles.leading}>
            {leadingContent}
          </Touchable>
        ) : (
          <View style={styles.leading}>{leadingContent}</View>
        )}
        <AppText role="heading" {...TEXT_PROPS} style={styles.title}>
          {title}
        </AppText>
      </View>
    </View>
  );
}

const roundedBottom = {
  borderBottomLeftRadius: RADII.header,
  borderBottomRightRadius: RADII.header,
};

const styles = StyleSheet.create({
  edge: {...roundedBottom, paddingBottom: 3, backgroundColor: COLORS.divider},
  bar: {
    ...roundedBottom,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
    backgroundColor: COLORS.text,
  },
  leading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: SIZES.minTarget,
  },
  title: {flex: 1, textAlign: 'right'},
});
