import type {ReactNode, Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme';
import {ChoiceRow} from './ChoiceRow';

export interface RadioGroupProps<Value> {
  firstOptionRef?: Ref<View>;
  label: string;
  options: {value: Value; label: string; description?: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function RadioGroup<Value extends string | undefined>({
  firstOptionRef,
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option, index) => (
        <ChoiceRow
          key={String(option.value)}
          ref={index === 0 ? firstOptionRef : undefined}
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
