import type {LinkPermissions} from './link';
import type {Position} from './position';
import type {IsoTime} from './time';
import type {Contact} from './user';
import {
  hasCriticalFault,
  isVestOffline,
  type Vest,
  type VestState,
} from './vest';

export type WearerStatus = 'alert' | 'offline' | 'vest_fault' | 'ok';

/** A wearer as one of their active guardians sees them. */
export interface Wearer extends Contact, LinkPermissions {
  linkId: string;
  status: WearerStatus;
  lastSeenAt: IsoTime | null;
  vest: Vest | null;
  position: Position | null;
  locationSharing: boolean;
}

interface WearerStatusInput {
  vest: VestState | null;
  /** Whether any alert of the wearer satisfies `isEmergency`. */
  hasEmergency: boolean;
  nowMs: number;
}

export function deriveWearerStatus({
  vest,
  hasEmergency,
  nowMs,
}: WearerStatusInput): WearerStatus {
  if (hasEmergency) {
    return 'alert';
  }
  if (vest && isVestOffline(vest, nowMs)) {
    return 'offline';
  }
  return vest && hasCriticalFault(vest) ? 'vest_fault' : 'ok';
}
