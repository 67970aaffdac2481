import type {Alert} from './alert';
import type {WearerEvent} from './event';
import type {Link} from './link';
import type {Position} from './position';
import type {Ticket} from './ticket';
import type {IsoTime} from './time';
import type {Contact} from './user';
import type {Vest} from './vest';
import type {WearerStatus} from './wearer';

/** The payload of each Socket.IO event. All go from server to client. */
export interface SocketPayloads {
  'alert:sent': Alert;
  'alert:ack': Alert;
  'alert:update': Alert;
  'vest:update': {wearerId: string; status: WearerStatus; vest: Vest | null};
  'location:fix': {wearerId: string; position: Position};
  'event:created': WearerEvent;
  'link:update': Link;
  'link:removed': {linkId: string; wearerId: string};
  /** The wearer's name, phone or `locationSharing` changed. */
  'wearer:update': {wearerId: string};
  /** An armed wearer has been offline for 15 min. */
  'wearer:offline': {wearer: Contact; lastSeenAt: IsoTime};
  'ticket:update': Ticket;
  /** Events may have been lost: refetch over HTTP. */
  'sync:required': Record<string, never>;
}

export type SocketEventName = keyof SocketPayloads;
