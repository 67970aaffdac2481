import {useEffect, useSyncExternalStore, type ReactNode} from 'react';
import {
  BackHandler,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Gradient} from '../../../components/Gradient';
import {COLORS, GRADIENTS, SPACING} from '../../../theme';
import {FontScaleContext} from '../../../theme/layout';
import type {LocalNotification} from '../../notifications';
import NativeProtectionAndroid from '../specs/NativeProtectionAndroid';
import {getAlarms, onAlarmsChange} from './activeAlarms';
import {emitPress} from './presses';

interface AlarmPanelProps {
  alarm: LocalNotification;
  openLabel: string;
}

function AlarmPanel({alarm, openLabel}: AlarmPanelProps): ReactNode {
  const {title, body, target, actions} = alarm;
  return (
    <View style={styles.panel}>
      <AppText role="heading" variant="display" color={COLORS.white} isCentered>
        {title}
      </AppText>
      <AppText color={COLORS.white} maxScale={1.3} isCentered>
        {body}
      </AppText>
      {actions?.map(action => (
        <Button
          key={action.id}
          label={action.title}
          variant={action.id === 'cancelAlert' ? 'safe' : 'dark'}
          size="countdown"
          onPress={() => emitPress({target, actionId: action.id})}
        />
      ))}
      <Button
        label={openLabel}
        subject={title}
        variant="onDanger"
        onPress={() => {
          NativeProtectionAndroid?.openApp();
          emitPress({target});
        }}
      />
    </View>
  );
}

/**
 * The root of Android's AlarmActivity. Anyone can use it without unlocking the
 * phone, so it offers only what the alarm's notification does.
 */
export function LockScreenAlarm({openLabel}: {openLabel: string}): ReactNode {
  const alarms = useSyncExternalStore(onAlarmsChange, getAlarms);
  const {fontScale} = useWindowDimensions();

  useEffect(() => {
    if (alarms.length === 0) {
      NativeProtectionAndroid?.closeLockScreenAlarm();
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => true,
    );
    return () => subscription.remove();
  }, [alarms]);

  return (
    <FontScaleContext value={fontScale}>
      <SafeAreaProvider>
        <Gradient colors={GRADIENTS.alarm.dark} />
        <SafeAreaView style={styles.screen}>
          <ScrollView contentContainerStyle={styles.content}>
            {alarms.map(alarm => (
              <AlarmPanel key={alarm.id} alarm={alarm} openLabel={openLabel} />
            ))}
          </ScrollView>
        </SafeAreaView>
      </SafeAreaProvider>
    </FontScaleContext>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flexGrow: 1, justifyContent: 'center'},
  panel: {gap: SPACING.xl, padding: SPACING.lg},
});
