import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS} from '../theme';
import {Icon} from './Icon';
import {LiveText} from './LiveText';

export function FieldError({message}: {message?: string}): ReactNode {
  return (
    message !== undefined && (
      <View style={styles.row}>
        <Icon name="circle-alert" size={20} color={COLORS.danger} />
        <LiveText variant="label" color={COLORS.danger}>
          {message}
        </LiveText>
      </View>
    )
  );
}

const styles = StyleSheet.create({row: {flexDirection: 'row', gap: 6}});
