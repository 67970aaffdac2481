import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {COLORS, RADII, SPACING} from '../../theme';
import {useLayout} from '../../theme/layout';
import {Logo} from './Logo';

interface OnboardingLayoutProps {
  title?: string;
  onBack?: () => void;
  children: ReactNode;
}

export function OnboardingLayout({
  title,
  onBack,
  children,
}: OnboardingLayoutProps): ReactNode {
  const {t} = useTranslation();
  const {isCompact} = useLayout();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <StatusBar barStyle="dark-content" />
      <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
        <View style={[styles.circle, styles.upperCircle]} />
        <View style={[styles.circle, styles.lowerCircle]} />
      </View>
      <SafeAreaView style={styles.fill}>
        {onBack && (
          <View style={styles.back}>
            <Button
              variant="link"
              icon="chevron-left"
              label={t('common.back')}
              onPress={onBack}
            />
          </View>
        )}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            isCompact && styles.compact,
            onBack && styles.belowBack,
          ]}>
          <Logo isSmall={onBack !== undefined} />
          <Card title={title} style={styles.card}>
            {children}
          </Card>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  backdrop: {backgroundColor: COLORS.background, overflow: 'hidden'},
  circle: {
    position: 'absolute',
    width: 560,
    height: 560,
    borderRadius: 280,
    backgroundColor: COLORS.divider,
  },
  upperCircle: {top: -190, right: -300},
  lowerCircle: {bottom: -150, left: -350},
  back: {alignItems: 'flex-start'},
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 32,
    padding: SPACING.xl,
  },
  compact: {paddingHorizontal: SPACING.md},
  belowBack: {justifyContent: 'flex-start', paddingTop: 0},
  card: {
    paddingVertical: SPACING.xl,
    borderRadius: RADII.leaf,
    borderBottomRightRadius: 0,
  },
});
