import type {ReactNode} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {COLORS, SPACING} from '../../theme';
import {EmergencyCallButton} from '../common/CallButton';

export function CrashScreen({resetErrorBoundary}: FallbackProps): ReactNode {
  const {t} = useTranslation();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <Card>
          <EmptyState
            icon="triangle-alert"
            tone="warning"
            title={t('common.renderFailed')}
          />
          <Button label={t('common.retry')} onPress={resetErrorBoundary} />
          <EmergencyCallButton variant="secondary" />
        </Card>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: COLORS.primary},
  content: {flexGrow: 1, justifyContent: 'center', padding: SPACING.md},
});
