import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COLORS} from '../theme';

export function Skeleton({lineCount}: {lineCount: number}): ReactNode {
  const {t} = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({length: lineCount}, (_, index) => (
        <View
          key={index}
          style={[styles.line, index % 2 === 1 && styles.short]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    width: '90%',
    height: 18,
    marginVertical: 7,
    borderRadius: 9,
    backgroundColor: COLORS.divider,
  },
  short: {width: '55%'},
});
