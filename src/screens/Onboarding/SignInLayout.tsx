import type {ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Card} from '../../components/Card';
import {COLORS, RADII, SPACING} from '../../theme';
import {useLayout} from '../../theme/layout';
import {Logo} from './Logo';

export function LeafCard({children}: {children: ReactNode}): ReactNode {
  return <Card style={styles.card}>{children}</Card>;
}

export function SignInLayout({children}: {children: ReactNode}): ReactNode {
  const {isCompact} = useLayout();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <StatusBar barStyle="dark-content" />
      <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
        <View style={[styles.circle, styles.upperCircle]} />
        <View style={[styles.circle, styles.lowerCircle]} />
      </View>
      <SafeAreaView style={styles.fill}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, isCompact && styles.compact]}>
          <Logo />
          <LeafCard>{children}</LeafCard>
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
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 32,
    padding: SPACING.xl,
  },
  compact: {paddingHorizontal: SPACING.md},
  card: {
    paddingVertical: SPACING.xl,
    borderRadius: RADII.leaf,
    borderBottomRightRadius: 0,
  },
});
