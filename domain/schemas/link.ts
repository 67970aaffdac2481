import type {InferType} from 'yup';
import {isWearerCode} from '../wearerCode';
import {
  booleanSchema,
  createEnumSchema,
  createObjectSchema,
  createStringSchema,
} from './primitives';
import {normalizeCode} from './typedInput';

/** The alphabet has no 0 or 1, so each is read as the letter it resembles. */
function normalizeWearerCode(text: string): string {
  return normalizeCode(text)
    .toUpperCase()
    .replace(/0/g, 'O')
    .replace(/1/g, 'I');
}

export const linkRequestSchema = createObjectSchema({
  code: createStringSchema(normalizeWearerCode)
    .required('required')
    .test('format', 'wearer_code_format', code => !code || isWearerCode(code)),
});
export type LinkRequest = InferType<typeof linkRequestSchema>;

export const linkUpdateSchema = createObjectSchema({
  status: createEnumSchema(['active', 'declined', 'removed']),
  canSeeLocation: booleanSchema,
  canSeeActivity: booleanSchema,
});
export type LinkUpdate = InferType<typeof linkUpdateSchema>;
