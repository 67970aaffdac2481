import type {ErrorBody} from './api';
import {MAX_ACTIVE_GUARDIANS, MAX_FOLLOWED_WEARERS, type Link} from './link';
import type {LinkUpdate} from './schemas/link';
import type {Role} from './user';

/** Returns why the caller cannot apply `update` to a pending or active link. */
export function checkLinkUpdate(
  link: Pick<Link, 'status'>,
  {status, ...permissions}: LinkUpdate,
  callerRole: Role,
): ErrorBody['error'] | undefined {
  const isLeaving =
    status === 'removed' && Object.keys(permissions).length === 0;
  if (callerRole === 'guardian' && !isLeaving) {
    return {
      code: 'forbidden',
      message: 'A guardian can only set status to removed',
    };
  }
  if (link.status === 'active' && status === 'declined') {
    return {
      code: 'conflict',
      message: 'status can be declined only while the link is pending',
    };
  }
  return undefined;
}

interface ActiveLinkCounts {
  /** The wearer's active guardians. */
  guardianCount: number;
  /** The wearers that the guardian follows. */
  wearerCount: number;
}

/** Returns the limit that one more active link would exceed. */
export function checkLinkLimits({
  guardianCount,
  wearerCount,
}: ActiveLinkCounts): ErrorBody['error'] | undefined {
  if (guardianCount >= MAX_ACTIVE_GUARDIANS) {
    return {
      code: 'guardian_limit',
      message: `A wearer can have at most ${MAX_ACTIVE_GUARDIANS} active guardians`,
    };
  }
  if (wearerCount >= MAX_FOLLOWED_WEARERS) {
    return {
      code: 'wearer_limit',
      message: `A guardian can follow at most ${MAX_FOLLOWED_WEARERS} wearers`,
    };
  }
  return undefined;
}
