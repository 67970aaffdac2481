import {useNavigation} from '@react-navigation/native';
import {createContext, useContext, useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Modal, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {COLORS, RADII, SPACING} from '../theme';
import {AppText} from './AppText';
import {Button} from './Button';

/** The height at the top of the window that a dialog leaves uncovered. */
export const DialogInsetContext = createContext(0);

interface DialogProps {
  title: string;
  message?: string;
  dismissLabel?: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** Open for as long as it is mounted. Modal moves the focus into it and back. */
export function Dialog({
  title,
  message,
  dismissLabel,
  onDismiss,
  children,
}: DialogProps): ReactNode {
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  const navigation = useNavigation();
  const topInset = Math.max(useContext(DialogInsetContext), top);
  // A Modal covers every screen, including a countdown that opens after it.
  useEffect(
    () => navigation.addListener('blur', onDismiss),
    [navigation, onDismiss],
  );
  useEffect(() => Keyboard.dismiss(), []);

  const dismissButton = (
    <View style={styles.footer}>
      <Button
        variant="secondary"
        label={dismissLabel ?? t('common.cancel')}
        onPress={onDismiss}
      />
    </View>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}>
      <View
        style={{height: topInset}}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onDismiss}
      />
      <View style={[styles.scrim, {paddingBottom: bottom}]}>
        <View style={styles.dialog} onAccessibilityEscape={onDismiss}>
          <ScrollView
            persistentScrollbar
            tabIndex={0}
            style={styles.scrollView}>
            <View style={styles.content}>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {message !== undefined && <AppText>{message}</AppText>}
              {children}
            </View>
            {/* Pinned below a question, it could seem to be the only answer. */}
            {message !== undefined && dismissButton}
          </ScrollView>
          {message === undefined && dismissButton}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {flex: 1, justifyContent: 'center', backgroundColor: COLORS.scrim},
  dialog: {
    flexShrink: 1,
    margin: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: COLORS.white,
    overflow: 'hidden',
  },
  scrollView: {flexGrow: 0},
  content: {gap: SPACING.md, padding: SPACING.lg, paddingBottom: 0},
  footer: {padding: SPACING.lg, paddingTop: SPACING.md},
});
