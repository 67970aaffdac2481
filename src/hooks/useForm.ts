import {useFormik, type FormikErrors} from 'formik';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {NativeMethods} from 'react-native';
import type {AnySchema, InferType} from 'yup';
import type {FieldErrors} from '../../domain/api';
import {
  validateInput,
  type ValidationCode,
} from '../../domain/schemas/validation';
import {VERIFICATION_CODE_LENGTH} from '../../domain/user';
import {WEARER_CODE_LENGTH} from '../../domain/wearerCode';
import {ApiError, type ApiErrorCode} from '../services/apiError';
import {useErrorReporter, type ErrorKey} from './useAction';

const MESSAGE_VALUES = {
  verificationCodeLength: VERIFICATION_CODE_LENGTH,
  wearerCodeLength: WEARER_CODE_LENGTH,
};

/** Errors that concern one field although the response names none. */
const FIELD_NAMES_BY_ERROR: Partial<Record<ApiErrorCode, string>> = {
  email_taken: 'email',
  code_not_found: 'code',
  link_pending: 'code',
  link_active: 'code',
};

/** Formik stores keys, so that an error follows a change of language. */
type MessageKey = ErrorKey | `validation.${ValidationCode}`;
type Input = Pick<NativeMethods, 'focus' | 'blur'>;

export type FormValues = Record<string, string | boolean | null>;
export type FieldName<Values> = keyof Values & string;

interface FormOptions<Values, Schema extends AnySchema> {
  schema: Schema;
  /** Its keys are in the order of the fields on screen. */
  initialValues: Values;
  /** Converts the typed values to the input of `schema`. */
  prepareInput?: (values: Values) => unknown;
  onSubmit: (input: InferType<Schema>) => Promise<unknown>;
}

export interface FormController<Values> {
  values: Values;
  isSubmitting: boolean;
  isSaved: boolean;
  hasUnsavedChanges: boolean;
  /** A failure that concerns no field. */
  submitError: string | undefined;
  getError: (name: FieldName<Values>) => string | undefined;
  setValue: (name: FieldName<Values>, value: FormValues[string]) => void;
  registerInput: (name: FieldName<Values>, input: Input | null) => void;
  focusNextInput: (name: FieldName<Values>) => void;
  submitForm: () => void;
}

export function useForm<Values extends FormValues, Schema extends AnySchema>({
  schema,
  initialValues,
  prepareInput = values => values,
  onSubmit,
}: FormOptions<Values, Schema>): FormController<Values> {
  const {t} = useTranslation();
  const reportError = useErrorReporter();
  const [inputs] = useState(() => new Map<string, Input | null>());
  const [submitErrorKey, setSubmitErrorKey] = useState<ErrorKey>();
  const [isSaved, setIsSaved] = useState(false);
  const fieldNames = Object.keys(initialValues);

  function toMessageKeys(fields: FieldErrors): FormikErrors<Values> {
    return Object.fromEntries(
      Object.entries(fields)
        .filter(([name]) => fieldNames.includes(name))
        .map(([name, code]) => [name, `validation.${code}`]),
    ) as FormikErrors<Values>;
  }

  function showFailure(error: unknown): void {
    const apiError = error instanceof ApiError ? error : undefined;
    const fieldErrors = toMessageKeys(apiError?.fields ?? {});
    const fieldName = apiError && FIELD_NAMES_BY_ERROR[apiError.code];
    if (Object.keys(fieldErrors).length > 0) {
      formik.setErrors(fieldErrors);
    } else if (fieldName) {
      formik.setFieldError(fieldName, reportError(error));
    } else {
      setSubmitErrorKey(reportError(error));
    }
  }

  async function saveValues(values: Values): Promise<void> {
    const result = validateInput(schema, prepareInput(values));
    if (!result.isValid) {
      throw new Error(`prepareInput added an invalid value: ${result.message}`);
    }
    await onSubmit(result.value);
    setIsSaved(true);
  }

  const formik = useFormik<Values>({
    initialValues,
    validateOnBlur: false,
    validate: values => {
      const result = validateInput(schema, prepareInput(values));
      return result.isValid ? {} : toMessageKeys(result.fields);
    },
    onSubmit: values => saveValues(values).catch(showFailure),
  });
  const {values, errors, isSubmitting, submitCount} = formik;

  const focusFirstError = useEffectEvent(() =>
    inputs.get(fieldNames.find(name => errors[name]) ?? '')?.focus(),
  );
  useEffect(() => {
    if (!isSubmitting) {
      focusFirstError();
    }
  }, [isSubmitting, submitCount]);

  return {
    values,
    isSubmitting,
    isSaved,
    hasUnsavedChanges: formik.dirty && !isSaved,
    submitError: submitErrorKey && t(submitErrorKey),
    getError: name => {
      const key = errors[name] as MessageKey | undefined;
      return key && submitCount > 0 ? t(key, MESSAGE_VALUES) : undefined;
    },
    setValue: (name, value) => void formik.setFieldValue(name, value),
    registerInput: (name, input) => void inputs.set(name, input),
    focusNextInput: name => {
      inputs.get(fieldNames[fieldNames.indexOf(name) + 1] ?? '')?.focus();
      // Closes the keyboard, unless another text field has taken the focus.
      inputs.get(name)?.blur();
    },
    submitForm: () => {
      if (!isSubmitting) {
        setSubmitErrorKey(undefined);
        void formik.submitForm();
      }
    },
  };
}
