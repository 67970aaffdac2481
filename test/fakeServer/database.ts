import {isAlertActive, isEmergency} from '../../domain/alert';
import {validateInput} from '../../domain/schemas/validation';
import {toIsoTime} from '../../domain/time';
import {deriveWearerStatus} from '../../domain/wearer';

export function throwApiError(code, details = {}) {
  throw Object.assign(new Error(code), {
    body: {error: {code, message: code, ...details}},
  });
}

export function throwIfRefused(refusal) {
  if (refusal) {
    throwApiError(refusal.code, refusal);
  }
}

export function parseInput(schema, input) {
  const {isValid, value, ...failure} = validateInput(schema, input);
  return isValid ? value : throwApiError('invalid_input', failure);
}

/** The fake server's records, and each user's view of them. */
export class FakeDatabase {
  users = new Map();
  sessions = new Map();
  vests = new Map();
  codes = new Map();
  fixes = new Map();
  events = new Map();
  alerts = new Map();
  links = [];
  tickets = [];
  sockets = new Set();

  constructor(readonly clock) {}

  getTime() {
    return toIsoTime(this.clock.getTime());
  }

  getContact(userId) {
    const {id, displayName, phone} = this.users.get(userId).profile;
    return {id, displayName, phone};
  }

  listActiveLinks(userId) {
    return this.links.filter(
      link =>
        link.status === 'active' &&
        [link.wearerId, link.guardianId].includes(userId),
    );
  }

  findActiveLink(wearerId, guardianId) {
    return this.listActiveLinks(wearerId).find(
      link => link.guardianId === guardianId,
    );
  }

  canReadAlert(alert, userId) {
    const link = this.findActiveLink(alert.wearer.id, userId);
    return (
      alert.wearer.id === userId ||
      Boolean(
        link && (isAlertActive(alert) || alert.resolvedAt >= link.createdAt),
      )
    );
  }

  serializeLink({wearerId, guardianId, ...link}, viewerId) {
    const isWearer = viewerId === wearerId;
    const isActive = link.status === 'active';
    const isConnected = [...this.sockets].some(
      socket => socket.userId === guardianId,
    );
    return {
      ...link,
      guardian: this.getContact(guardianId),
      wearer: isWearer || isActive ? this.getContact(wearerId) : null,
      reachability:
        isWearer && isActive ? (isConnected ? 'app' : 'none') : null,
    };
  }

  serializeWearer({id: linkId, wearerId, canSeeLocation, canSeeActivity}) {
    const vest = this.vests.get(wearerId) ?? null;
    const {locationSharing} = this.users.get(wearerId).profile;
    const hasEmergency = [...this.alerts.values()].some(
      alert => alert.wearer.id === wearerId && isEmergency(alert),
    );
    return {
      ...this.getContact(wearerId),
      linkId,
      status: deriveWearerStatus({
        vest,
        hasEmergency,
        nowMs: this.clock.getTime(),
      }),
      lastSeenAt: vest?.lastSyncAt ?? null,
      vest,
      position:
        (canSeeLocation && locationSharing && this.fixes.get(wearerId)) || null,
      locationSharing,
      canSeeLocation,
      canSeeActivity,
    };
  }

  serializeAlert({receipts, ...alert}, viewerId) {
    const wearerId = alert.wearer.id;
    const hasFullAccess = viewerId === wearerId || isEmergency(alert);
    return {
      ...alert,
      position:
        hasFullAccess || this.findActiveLink(wearerId, viewerId).canSeeLocation
          ? alert.position
          : null,
      emergencyNote: hasFullAccess
        ? this.users.get(wearerId).profile.emergencyNote
        : null,
      deliveries: (alert.sentAt ? this.listActiveLinks(wearerId) : []).map(
        ({guardianId}) => ({
          guardianId,
          displayName: this.getContact(guardianId).displayName,
          deliveredAt: receipts[guardianId] ?? null,
        }),
      ),
    };
  }

  emitEvent(userId, name, payload) {
    [...this.sockets]
      .filter(socket => socket.userId === userId)
      .forEach(socket => socket.deliverEvent({name, payload}));
  }

  /** Also tells the wearers whom the socket's user follows of the new `reachability`. */
  setSocketConnected(socket, isConnected) {
    this.sockets[isConnected ? 'add' : 'delete'](socket);
    this.listActiveLinks(socket.userId)
      .filter(link => link.guardianId === socket.userId)
      .forEach(link =>
        this.emitEvent(
          link.wearerId,
          'link:update',
          this.serializeLink(link, link.wearerId),
        ),
      );
  }

  emitVestUpdate(wearerId) {
    for (const link of this.listActiveLinks(wearerId)) {
      const {status, vest} = this.serializeWearer(link);
      this.emitEvent(link.guardianId, 'vest:update', {wearerId, status, vest});
    }
  }

  updateLink(link, changes) {
    Object.assign(link, changes);
    for (const userId of [link.wearerId, link.guardianId]) {
      if (['pending', 'active'].includes(link.status)) {
        this.emitEvent(userId, 'link:update', this.serializeLink(link, userId));
      } else {
        this.emitEvent(userId, 'link:removed', {
          linkId: link.id,
          wearerId: link.wearerId,
        });
      }
    }
  }

  endSessions(shouldEnd) {
    [...this.sessions.values()]
      .filter(shouldEnd)
      .forEach(({sessionId}) => this.sessions.delete(sessionId));
    [...this.sockets]
      .filter(shouldEnd)
      .forEach(socket => socket.dropConnection());
  }
}
