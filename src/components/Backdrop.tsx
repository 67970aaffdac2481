import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GRADIENTS, type GradientName} from '../theme';
import {Gradient} from './Gradient';

const MIN_DARK_HEIGHT = 220;

interface BackdropProps {
  gradient: GradientName;
  /** The distance from the top within which white text can appear. */
  darkHeight: number;
}

export function Backdrop({gradient, darkHeight}: BackdropProps): ReactNode {
  const {dark, fade} = GRADIENTS[gradient];
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View style={{height: Math.max(darkHeight, MIN_DARK_HEIGHT)}}>
        <Gradient colors={dark} />
      </View>
      <View style={styles.fade}>
        <Gradient colors={fade} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  fade: {flex: 1, marginTop: -1},
});
