import {
  array,
  type ArraySchema,
  type AnyObject,
  type TestContext,
  type ValidationError,
} from 'yup';
import {ALERT_OUTCOMES} from '../alert';
import {EVENT_TYPES, MAX_EVENTS_PER_BATCH, SEVERITIES} from '../event';
import {MAX_FIXES_PER_BATCH} from '../position';
import {
  CARTRIDGE_STATES,
  MAX_VEST_LABEL_LENGTH,
  VEST_CONNECTIONS,
} from '../vest';
import {
  booleanSchema,
  createEnumSchema,
  createNumberSchema,
  createObjectSchema,
  createTextSchema,
  discardInvalid,
  idSchema,
  ignoreNull,
  timeSchema,
} from './primitives';

const MAX_ACCURACY_M = 1_000_000;
const MAX_DROP_HEIGHT_M = 1000;
const MAX_DETAIL_LENGTH = 200;
const MAX_FAULT_COUNT = 16;

const requiredTimeSchema = timeSchema.required('required');
const labelSchema = createTextSchema(MAX_VEST_LABEL_LENGTH).required(
  'required',
);

const positionFields = {
  lat: createNumberSchema(-90, 90).required('required'),
  lng: createNumberSchema(-180, 180).required('required'),
  accuracyM: createNumberSchema(0, MAX_ACCURACY_M).required('required'),
  recordedAt: requiredTimeSchema,
};

/** Location providers report 0,0 when they have no fix. */
function checkCoordinates(
  position: {lat: number; lng: number} | undefined,
  {path, createError}: TestContext,
): true | ValidationError {
  return (
    position?.lat !== 0 ||
    position.lng !== 0 ||
    createError({path: path || 'lat,lng', message: 'out_of_range'})
  );
}

/** Checks only the size: each item is validated and answered separately. */
function createBatchSchema(
  maxItemCount: number,
): ArraySchema<unknown[], AnyObject> {
  return array<AnyObject, unknown>()
    .strict()
    .typeError('wrong_type')
    .required('required')
    .max(maxItemCount, 'too_many_items');
}

export const positionSchema = createObjectSchema(positionFields).test(
  'coordinates',
  checkCoordinates,
);

export const fixSchema = createObjectSchema({
  id: idSchema.required('required'),
  ...positionFields,
}).test('coordinates', checkCoordinates);

export const fixBatchSchema = createObjectSchema({
  fixes: createBatchSchema(MAX_FIXES_PER_BATCH),
  clientSentAt: requiredTimeSchema,
});

const dropHeightSchema = createNumberSchema(0, MAX_DROP_HEIGHT_M);

/** An invalid `position` or `dropHeightM` is dropped; the event stays valid. */
export const eventInputSchema = createObjectSchema({
  id: idSchema.required('required'),
  type: createEnumSchema(EVENT_TYPES).required('required'),
  severity: createEnumSchema(SEVERITIES).required('required'),
  occurredAt: requiredTimeSchema,
  detail: ignoreNull(createTextSchema(MAX_DETAIL_LENGTH)),
  position: discardInvalid(positionSchema),
  dropHeightM: discardInvalid(dropHeightSchema),
  cancelledAt: ignoreNull(timeSchema),
});

export const eventBatchSchema = createObjectSchema({
  events: createBatchSchema(MAX_EVENTS_PER_BATCH),
  clientSentAt: requiredTimeSchema,
});

export const alertPositionSchema = createObjectSchema({
  position: positionSchema,
  clientSentAt: requiredTimeSchema,
});

export const alertResolutionSchema = createObjectSchema({
  outcome: createEnumSchema(ALERT_OUTCOMES).required('required'),
});

export const vestUploadSchema = createObjectSchema({
  serial: labelSchema,
  model: labelSchema,
  firmware: labelSchema,
  armed: booleanSchema.required('required'),
  batteryPct: createNumberSchema(0, 100)
    .integer('wrong_type')
    .nullable()
    .defined('required'),
  cartridge: createEnumSchema(CARTRIDGE_STATES).required('required'),
  faults: array(labelSchema)
    .typeError('wrong_type')
    .required('required')
    .max(MAX_FAULT_COUNT, 'too_many_items'),
  connection: createEnumSchema(VEST_CONNECTIONS).required('required'),
  lastSyncAt: requiredTimeSchema,
  clientSentAt: requiredTimeSchema,
});
