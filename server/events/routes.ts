import {eventBatchSchema} from '../../domain/schemas/upload';
import {parseInput} from '../http/apiError';
import type {UserRoute} from '../http/route';
import {uploadEvents} from './service';

/** Reads `body` before validation. */
function containsEmergency(body: unknown): boolean {
  const {events} = Object(body) as {events?: unknown};
  return (
    Array.isArray(events) &&
    events.some(
      (event: {type?: unknown} | null) =>
        event?.type === 'fall' || event?.type === 'sos',
    )
  );
}

export const eventRoutes: UserRoute[] = [
  {
    method: 'post',
    path: '/events',
    access: 'wearer',
    isUrgent: containsEmergency,
    handleRequest: request =>
      uploadEvents(
        request,
        parseInput(eventBatchSchema, request.body),
        containsEmergency(request.body) ? 'emergencies' : 'requests',
      ),
  },
];
