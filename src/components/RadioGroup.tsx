import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme';
import {ChoiceRow} from './ChoiceRow';

export interface RadioGroupProps<Value> {
  label: string;
  options: {value: Value; label: string; description?: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function RadioGroup<Value extends string | undefined>({
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <ChoiceRow
          key={String(option.value)}
          role="radio"
          label={option.label}
          description={option.description}
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({group: {gap: SPACING.sm}});
