import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Gradient} from '../../components/Gradient';
import {Icon} from '../../components/Icon';
import {COLORS, GRADIENTS, RADII, SPACING} from '../../theme';

const MAX_SIZE = 270;
const MIN_HEIGHT = 150;
/** The height that the sign-in card and its margins need. */
const RESERVED_HEIGHT = 520;

export function Logo({isSmall}: {isSmall: boolean}): ReactNode {
  const {t} = useTranslation();
  const availableHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const height = isSmall
    ? MIN_HEIGHT
    : Math.max(MIN_HEIGHT, Math.min(MAX_SIZE, availableHeight));
  const leafStyle = [
    StyleSheet.absoluteFill,
    styles.leaf,
    {borderTopLeftRadius: height / 2, borderBottomRightRadius: height / 2},
  ];
  return (
    <View style={[styles.logo, {height}]}>
      <View style={[leafStyle, styles.shadow]} />
      <View style={leafStyle}>
        <Gradient colors={GRADIENTS.standard.dark} />
      </View>
      <Icon name="shield-plus" size={height * 0.28} color={COLORS.white} />
      <AppText role="heading" variant="display" color={COLORS.white}>
        {t('common.appName')}
      </AppText>
      {height > MIN_HEIGHT && (
        <AppText variant="small" color={COLORS.white} maxScale={1} isCentered>
          {t('onboarding.tagline')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: {
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    width: MAX_SIZE,
    paddingHorizontal: SPACING.xl,
  },
  leaf: {
    borderRadius: RADII.card,
    backgroundColor: COLORS.primary,
    overflow: 'hidden',
  },
  shadow: {
    backgroundColor: COLORS.accent,
    transform: [{translateX: -12}, {translateY: 10}],
  },
});
