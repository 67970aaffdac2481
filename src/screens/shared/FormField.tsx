import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInputProps} from 'react-native';
import {countCharacters} from '../../../domain/schemas/primitives';
import {MIN_PASSWORD_LENGTH} from '../../../domain/user';
import {TextField} from '../../components/TextField';
import type {FieldName, FormController, FormValues} from '../../hooks/useForm';

const VERBATIM = {autoCapitalize: 'none', autoCorrect: false} as const;

const INPUT_KINDS = {
  text: {},
  multiline: {multiline: true},
  name: {autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false},
  email: {...VERBATIM, autoComplete: 'email', inputMode: 'email'},
  phone: {autoComplete: 'tel', inputMode: 'tel'},
  password: {
    ...VERBATIM,
    autoComplete: 'current-password',
    secureTextEntry: true,
  },
  newPassword: {
    ...VERBATIM,
    autoComplete: 'new-password',
    secureTextEntry: true,
  },
  verificationCode: {autoComplete: 'one-time-code', inputMode: 'numeric'},
  identifier: {...VERBATIM, autoComplete: 'off', autoCapitalize: 'characters'},
} satisfies Record<string, TextInputProps>;

interface FormFieldProps<Values> {
  form: FormController<Values>;
  name: FieldName<Values>;
  kind: keyof typeof INPUT_KINDS;
  label: string;
  hint?: string;
  /** Shows a counter. Longer text is reported, never cut off. */
  maxLength?: number;
  /** Makes the return key submit the form instead of moving to the next field. */
  isLast?: boolean;
}

export function FormField<Values extends FormValues>({
  form,
  name,
  kind,
  label,
  hint,
  maxLength,
  isLast = false,
}: FormFieldProps<Values>): ReactNode {
  const {t} = useTranslation();
  const value = String(form.values[name]);
  const returnKeyProps: TextInputProps = {
    enterKeyHint: isLast ? 'done' : 'next',
    submitBehavior: isLast ? 'blurAndSubmit' : 'submit',
    onSubmitEditing: isLast ? form.submitForm : () => form.focusNextInput(name),
  };

  function getHint(): string | undefined {
    if (maxLength !== undefined) {
      return t('fields.length', {length: countCharacters(value), maxLength});
    }
    return kind === 'newPassword'
      ? t('fields.passwordHint', {minLength: MIN_PASSWORD_LENGTH})
      : hint;
  }

  return (
    <TextField
      ref={input => form.registerInput(name, input)}
      label={label}
      hint={getHint()}
      error={form.getError(name)}
      value={value}
      onChangeText={text => form.setValue(name, text)}
      {...INPUT_KINDS[kind]}
      {...(kind !== 'multiline' && returnKeyProps)}
    />
  );
}
