import {number, type InferType} from 'yup';
import {EVENT_TYPES} from '../event';
import {
  createEnumSchema,
  createObjectSchema,
  createTextSchema,
  idSchema,
} from './primitives';

const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 100;

export const idParamsSchema = createObjectSchema({
  id: idSchema.required('required'),
});

export const historyQuerySchema = createObjectSchema({
  wearerId: idSchema,
  type: createEnumSchema(EVENT_TYPES),
  cursor: createTextSchema(200),
  // A query string holds only strings, so this number is cast.
  limit: number()
    .typeError('wrong_type')
    .integer('wrong_type')
    .min(1, 'out_of_range')
    .max(MAX_PAGE_SIZE, 'out_of_range')
    .default(DEFAULT_PAGE_SIZE),
});
export type HistoryQuery = InferType<typeof historyQuerySchema>;

/** `wearerId` defaults to the caller. */
export const activityQuerySchema = createObjectSchema({wearerId: idSchema});
