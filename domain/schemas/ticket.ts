import type {InferType} from 'yup';
import {MAX_TICKET_MESSAGE_LENGTH, MAX_TICKET_SUBJECT_LENGTH} from '../ticket';
import {MAX_VEST_LABEL_LENGTH} from '../vest';
import {allowEmpty, createObjectSchema, createTextSchema} from './primitives';
import {createVisibleTextSchema} from './typedInput';

export const ticketInputSchema = createObjectSchema({
  subject: createVisibleTextSchema(MAX_TICKET_SUBJECT_LENGTH).required(
    'required',
  ),
  message: createVisibleTextSchema(MAX_TICKET_MESSAGE_LENGTH).required(
    'required',
  ),
  vestSerial: allowEmpty(createTextSchema(MAX_VEST_LABEL_LENGTH)),
  platform: allowEmpty(createTextSchema(32)),
  appVersion: allowEmpty(createTextSchema(32)),
});
export type TicketInput = InferType<typeof ticketInputSchema>;
