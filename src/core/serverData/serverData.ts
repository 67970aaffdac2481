import {ALERT_STATES, isEmergency, type Alert} from '../../../domain/alert';
import type {Link} from '../../../domain/link';
import type {Ticket} from '../../../domain/ticket';
import type {IsoTime} from '../../../domain/time';
import type {User} from '../../../domain/user';
import type {Wearer} from '../../../domain/wearer';
import type {SocketEvent} from '../../services/network';

/** The phone's copy of the server's records. A list is null until fetched. */
export interface ServerData {
  user: User | null;
  links: Link[] | null;
  wearers: Wearer[] | null;
  tickets: Ticket[] | null;
  alerts: Record<string, Alert>;
  /** The last time, on the phone's clock, at which this copy was current. */
  syncedAt: IsoTime | null;
}

// The functions below mutate an Immer draft. All are idempotent.

function findWearer(
  data: ServerData,
  wearerId: string | undefined,
): Wearer | undefined {
  return data.wearers?.find(wearer => wearer.id === wearerId);
}

/** States only advance through ALERT_STATES, and `repeatCount` only grows. */
function isOutdated(incoming: Alert, stored: Alert): boolean {
  return (
    ALERT_STATES.indexOf(incoming.state) < ALERT_STATES.indexOf(stored.state) ||
    incoming.repeatCount < stored.repeatCount
  );
}

export function upsertAlert(data: ServerData, alert: Alert): void {
  const storedAlert = data.alerts[alert.id];
  if (storedAlert && isOutdated(alert, storedAlert)) {
    return;
  }
  data.alerts[alert.id] = alert;
  const wearer = findWearer(data, alert.wearer.id);
  if (wearer && isEmergency(alert)) {
    wearer.status = 'alert';
  }
}

export function removeLink(data: ServerData, linkId: string): void {
  const wearerId = data.wearers?.find(wearer => wearer.linkId === linkId)?.id;
  data.links &&= data.links.filter(link => link.id !== linkId);
  data.wearers &&= data.wearers.filter(wearer => wearer.id !== wearerId);
  for (const alert of Object.values(data.alerts)) {
    if (alert.wearer.id === wearerId) {
      delete data.alerts[alert.id];
    }
  }
}

export function upsertLink(data: ServerData, link: Link): void {
  if (link.status === 'declined' || link.status === 'removed') {
    removeLink(data, link.id);
    return;
  }
  const storedLink = data.links?.find(({id}) => id === link.id);
  if (storedLink) {
    Object.assign(storedLink, link);
  } else {
    data.links?.push(link);
  }
  const wearer = findWearer(data, link.wearer?.id);
  if (wearer) {
    wearer.canSeeActivity = link.canSeeActivity;
    wearer.canSeeLocation = link.canSeeLocation;
    wearer.position = link.canSeeLocation ? wearer.position : null;
  }
}

export function upsertTicket(data: ServerData, ticket: Ticket): void {
  const storedTicket = data.tickets?.find(({id}) => id === ticket.id);
  if (storedTicket) {
    Object.assign(storedTicket, ticket);
  } else {
    data.tickets?.unshift(ticket);
  }
}

export function applySocketEvent(
  data: ServerData,
  {name, payload}: SocketEvent,
): void {
  switch (name) {
    case 'alert:sent':
    case 'alert:ack':
    case 'alert:update':
      return upsertAlert(data, payload);
    case 'link:update':
      return upsertLink(data, payload);
    case 'link:removed':
      return removeLink(data, payload.linkId);
    case 'ticket:update':
      return upsertTicket(data, payload);
    case 'vest:update': {
      const wearer = findWearer(data, payload.wearerId);
      if (wearer) {
        wearer.status = payload.status;
        wearer.vest = payload.vest;
        wearer.lastSeenAt = payload.vest?.lastSyncAt ?? null;
      }
      return;
    }
    case 'location:fix': {
      const wearer = findWearer(data, payload.wearerId);
      const storedAt = wearer?.position?.recordedAt ?? '';
      if (wearer?.canSeeLocation && payload.position.recordedAt > storedAt) {
        wearer.position = payload.position;
      }
      return;
    }
    default:
  }
}
