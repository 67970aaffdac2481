import {
  boolean,
  mixed,
  number,
  object,
  string,
  type AnyObject,
  type NumberSchema,
  type ObjectSchema,
  type ObjectShape,
  type MixedSchema,
  type Schema,
  type StringSchema,
  type TypeFromShape,
} from 'yup';
import {validateInput} from './validation';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const ISO_TIME_PATTERN =
  /^[1-9]\d{3}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:?\d\d)$/;

/** Counts code points, so that a character outside the BMP counts as one. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/**
 * A string schema without yup's built-in cast, which converts numbers to
 * strings and throws a TypeError for an object such as `{toString: 1}`.
 */
export function createStringSchema(
  normalizeText: (text: string) => string = text => text,
): StringSchema {
  const schema = string();
  schema.transforms = [];
  return schema
    .transform((input: unknown) =>
      typeof input === 'string' ? normalizeText(input) : input,
    )
    .typeError('wrong_type')
    .test('nul', 'invalid_character', text => !text?.includes('\0'));
}

export function limitLength(
  schema: StringSchema,
  maxLength: number,
): StringSchema {
  return schema.test({
    name: 'maxLength',
    message: 'too_long',
    params: {max: maxLength},
    test: text => countCharacters(text ?? '') <= maxLength,
  });
}

/** Trimmed text in any script. */
export function createTextSchema(maxLength: number): StringSchema {
  return limitLength(
    createStringSchema(text => text.trim()),
    maxLength,
  );
}

/** Reads an empty form field as null. */
export function allowEmpty(
  schema: StringSchema,
): StringSchema<string | null | undefined> {
  return schema
    .nullable()
    .transform((text: unknown) => (text === '' ? null : text));
}

/** Reads null as absent, since many serializers write it for an unset field. */
export function ignoreNull(schema: StringSchema): StringSchema {
  return schema.transform((text: unknown) => text ?? undefined);
}

export function createEnumSchema<const Value extends string>(
  values: readonly Value[],
): StringSchema<Value | undefined> {
  return createStringSchema().oneOf(values, 'invalid_value');
}

export function createNumberSchema(min: number, max: number): NumberSchema {
  return number()
    .strict()
    .typeError('wrong_type')
    .min(min, 'out_of_range')
    .max(max, 'out_of_range');
}

/**
 * A required object that drops unknown keys before yup reads them: yup looks
 * each key up in `shape`, and throws a TypeError for one such as `constructor`.
 */
export function createObjectSchema<Shape extends ObjectShape>(
  shape: Shape,
): ObjectSchema<TypeFromShape<Shape, AnyObject>> {
  const knownKeys = Object.keys(shape);
  const schema = object(shape)
    .transform((input: AnyObject, originalInput: unknown, self) =>
      input && self.isType(originalInput)
        ? Object.fromEntries(
            knownKeys.filter(key => key in input).map(key => [key, input[key]]),
          )
        : input,
    )
    .typeError('wrong_type')
    .default(undefined)
    .required('required');
  return schema as unknown as ObjectSchema<TypeFromShape<Shape, AnyObject>>;
}

/** An optional field that becomes undefined when `schema` rejects its value. */
export function discardInvalid<Value extends NonNullable<unknown>>(
  schema: Schema<Value | undefined>,
): MixedSchema<Value | undefined> {
  return mixed<Value>().transform((input: unknown) => {
    const result = validateInput(schema, input);
    return result.isValid ? result.value : undefined;
  });
}

/** Rejects a day that `Date.parse` would roll over, such as February 30. */
function isIsoTime(text: string): boolean {
  const datePart = text.slice(0, 10);
  return (
    ISO_TIME_PATTERN.test(text) &&
    !Number.isNaN(Date.parse(text)) &&
    new Date(datePart).toISOString().startsWith(datePart)
  );
}

export const booleanSchema = boolean().strict().typeError('wrong_type');

export const idSchema = createStringSchema(text => text.toLowerCase()).matches(
  UUID_PATTERN,
  'invalid_id',
);

export const timeSchema = createStringSchema().test({
  name: 'isoTime',
  message: 'invalid_time',
  test: text => text === undefined || isIsoTime(text),
});
