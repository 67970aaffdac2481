import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, type ReactNode} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {AppText, type AppTextProps} from './AppText';

/** Text that a screen reader speaks when it appears and when it changes. */
export function LiveText(props: AppTextProps & {children: string}): ReactNode {
  const text = props.children;
  // Undefined outside a screen, as in a toast.
  const navigation = useContext(NavigationContext);
  // iOS has no live regions, and on Android the role alone does not create one.
  useEffect(() => {
    if (navigation?.isFocused() ?? true) {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, {
        queue: true,
      });
    }
  }, [navigation, text]);
  return (
    <View role="alert" style={styles.region}>
      <AppText {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  region: {flexShrink: 1, maxWidth: '100%'},
});
