import type {UserTransaction} from '../db/transaction';
import {selectOpenLinks, type LinkRow} from './queries';

/**
 * Returns the wearer who calls, or those that the caller follows; `wearerId`
 * narrows it.
 */
export async function listReadableWearers(
  {db, caller}: UserTransaction,
  wearerId?: string,
): Promise<Pick<LinkRow, 'wearerId' | 'canSeeActivity'>[]> {
  const wearers =
    caller.role === 'wearer'
      ? [{wearerId: caller.userId, canSeeActivity: true}]
      : (await selectOpenLinks(db, caller)).filter(
          ({status}) => status === 'active',
        );
  return wearers.filter(wearer => !wearerId || wearer.wearerId === wearerId);
}
