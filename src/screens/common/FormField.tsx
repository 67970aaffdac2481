import type {ParseKeys} from 'i18next';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInputProps} from 'react-native';
import {countCharacters} from '../../../domain/schemas/primitives';
import {
  MAX_TICKET_MESSAGE_LENGTH,
  MAX_TICKET_SUBJECT_LENGTH,
} from '../../../domain/ticket';
import {
  MAX_EMERGENCY_NOTE_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../../../domain/user';
import {TextField} from '../../components/TextField';
import type {FieldName, FormController, FormValues} from '../../hooks/useForm';

interface FieldDefinition extends TextInputProps {
  labelKey: ParseKeys;
  hintKey?: ParseKeys;
  /** Shows a counter. Longer text is reported, never cut off. */
  maxLength?: number;
}

const VERBATIM = {autoCapitalize: 'none', autoCorrect: false} as const;
const IDENTIFIER = {
  autoComplete: 'off',
  autoCapitalize: 'characters',
  autoCorrect: false,
} as const;
const PASSWORD = {
  ...VERBATIM,
  autoComplete: 'current-password',
  secureTextEntry: true,
} as const;
const NEW_PASSWORD = {
  ...PASSWORD,
  autoComplete: 'new-password',
  hintKey: 'fields.passwordHint',
} as const;

const FIELD_KINDS = {
  displayName: {
    labelKey: 'fields.displayName',
    autoComplete: 'name',
    autoCapitalize: 'words',
    autoCorrect: false,
  },
  email: {
    ...VERBATIM,
    labelKey: 'fields.email',
    autoComplete: 'email',
    inputMode: 'email',
  },
  phone: {
    labelKey: 'fields.phone',
    hintKey: 'fields.phoneHint',
    autoComplete: 'tel',
    inputMode: 'tel',
  },
  password: {...PASSWORD, labelKey: 'fields.password'},
  currentPassword: {...PASSWORD, labelKey: 'fields.currentPassword'},
  initialPassword: {...NEW_PASSWORD, labelKey: 'fields.password'},
  newPassword: {...NEW_PASSWORD, labelKey: 'fields.newPassword'},
  verificationCode: {
    labelKey: 'fields.verificationCode',
    autoComplete: 'one-time-code',
    inputMode: 'numeric',
  },
  wearerCode: {...IDENTIFIER, labelKey: 'join.code', hintKey: 'join.codeHint'},
  vestSerial: {...IDENTIFIER, labelKey: 'support.vestSerial'},
  subject: {labelKey: 'support.subject', maxLength: MAX_TICKET_SUBJECT_LENGTH},
  message: {
    labelKey: 'support.message',
    maxLength: MAX_TICKET_MESSAGE_LENGTH,
    multiline: true,
  },
  emergencyNote: {
    labelKey: 'settings.emergencyNote.label',
    maxLength: MAX_EMERGENCY_NOTE_LENGTH,
    multiline: true,
  },
} satisfies Record<string, FieldDefinition>;

interface FormFieldProps<Values> {
  form: FormController<Values>;
  name: FieldName<Values>;
  kind: keyof typeof FIELD_KINDS;
  /** Makes the return key submit the form instead of moving to the next field. */
  isLast?: boolean;
}

export function FormField<Values extends FormValues>({
  form,
  name,
  kind,
  isLast = false,
}: FormFieldProps<Values>): ReactNode {
  const {t} = useTranslation();
  const {labelKey, hintKey, maxLength, ...inputProps}: FieldDefinition =
    FIELD_KINDS[kind];
  const value = String(form.values[name]);
  const returnKeyProps: TextInputProps = {
    enterKeyHint: isLast ? 'done' : 'next',
    submitBehavior: isLast ? 'blurAndSubmit' : 'submit',
    onSubmitEditing: isLast ? form.submitForm : () => form.focusNextInput(name),
  };
  const hint = maxLength
    ? t('fields.length', {length: countCharacters(value), maxLength})
    : hintKey && t(hintKey, {minLength: MIN_PASSWORD_LENGTH});

  return (
    <TextField
      ref={input => form.registerInput(name, input)}
      label={t(labelKey)}
      hint={hint}
      error={form.getError(name)}
      value={value}
      onChangeText={text => form.setValue(name, text)}
      {...inputProps}
      {...(!inputProps.multiline && returnKeyProps)}
    />
  );
}
