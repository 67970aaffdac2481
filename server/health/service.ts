import {SECOND_MS} from '../../domain/time';
import {findNextDeadline} from '../alerts/scheduler';
import type {Resources} from '../context';
import {withConnection} from '../db/pool';
import {ApiError} from '../http/apiError';

const MAX_DEADLINE_LATENESS_MS = 5 * SECOND_MS;

/**
 * Throws if the database does not answer, or does not let a due alert advance.
 */
export async function checkHealth({pools, clock}: Resources): Promise<void> {
  const dueAt = await withConnection(pools.background, findNextDeadline);
  const latenessMs = dueAt ? clock.getTime() - Date.parse(dueAt) : 0;
  if (latenessMs > MAX_DEADLINE_LATENESS_MS) {
    throw new ApiError(
      'database_unavailable',
      `An alert deadline is overdue by ${latenessMs} ms`,
    );
  }
}
