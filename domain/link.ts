import type {IsoTime} from './time';
import type {Contact} from './user';

export const LINK_STATUSES = [
  'pending',
  'active',
  'declined',
  'removed',
] as const;
type LinkStatus = (typeof LINK_STATUSES)[number];

export const MAX_ACTIVE_GUARDIANS = 10;
export const MAX_FOLLOWED_WEARERS = 50;

/** `app`: a socket is connected. `email`: only a confirmed e-mail address. */
export type Reachability = 'app' | 'email' | 'none';

export interface LinkPermissions {
  canSeeLocation: boolean;
  canSeeActivity: boolean;
}

export interface Link extends LinkPermissions {
  id: string;
  status: LinkStatus;
  guardian: Contact;
  /** Null for the guardian unless the link is active. */
  wearer: Contact | null;
  /** Set for the wearer of an active link; otherwise null. */
  reachability: Reachability | null;
  createdAt: IsoTime;
}
