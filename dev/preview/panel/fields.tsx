import type {ReactNode} from 'react';

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function CheckboxField({
  label,
  value,
  onChange,
}: FieldProps<boolean>): ReactNode {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={value}
        onChange={({target}) => onChange(target.checked)}
      />
    </label>
  );
}

export function SliderField({
  label,
  value,
  onChange,
}: FieldProps<number>): ReactNode {
  return (
    <label>
      {label} {value}%
      <input
        type="range"
        value={value}
        onChange={({target}) => onChange(target.valueAsNumber)}
      />
    </label>
  );
}

export function SelectField<Value extends string>({
  label,
  value,
  options,
  onChange,
}: FieldProps<Value> & {options: readonly Value[]}): ReactNode {
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={({target}) => onChange(target.value as Value)}>
        {[...new Set([...options, value])].map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
