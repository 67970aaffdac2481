import type {EventType} from './event';
import type {Position} from './position';
import {SECOND_MS, type IsoTime} from './time';
import type {Contact} from './user';

export const ALERT_TYPES = ['fall', 'sos', 'test'] as const;
export type AlertType = (typeof ALERT_TYPES)[number];

export const ALERT_STATES = [
  'countdown',
  'cancelled',
  'sent',
  'acknowledged',
  'resolved',
] as const;
export type AlertState = (typeof ALERT_STATES)[number];

export const ALERT_OUTCOMES = ['helped', 'false_alarm'] as const;
export type AlertOutcome = (typeof ALERT_OUTCOMES)[number];

export const COUNTDOWN_MS: Record<AlertType, number> = {
  fall: 30 * SECOND_MS,
  sos: 5 * SECOND_MS,
  test: 0,
};

export const EMERGENCY_NUMBER = '112';

export interface AlertAck {
  guardianId: string;
  displayName: string;
  ackAt: IsoTime;
}

export interface AlertDelivery {
  guardianId: string;
  displayName: string;
  /** Null until the guardian's app sends its receipt. */
  deliveredAt: IsoTime | null;
}

export interface Alert {
  /** The id of the event that opened the alert. */
  id: string;
  type: AlertType;
  state: AlertState;
  wearer: Contact;
  occurredAt: IsoTime;
  countdownEndsAt: IsoTime;
  sentAt: IsoTime | null;
  /** When guardians were reminded that the acknowledged alert is unresolved. */
  remindedAt: IsoTime | null;
  resolvedAt: IsoTime | null;
  /** Null when the server closed the alert or the account no longer exists. */
  resolvedBy: Pick<Contact, 'id' | 'displayName'> | null;
  outcome: AlertOutcome | null;
  position: Position | null;
  emergencyNote: string | null;
  /** True for a fall on the height model: the wearer may hang in a harness. */
  harnessRisk: boolean;
  dropHeightM: number | null;
  /** Incremented by each repeat and by the reminder. */
  repeatCount: number;
  acks: AlertAck[];
  deliveries: AlertDelivery[];
}

export function isAlertType(type: EventType): type is AlertType {
  return ALERT_TYPES.some(alertType => alertType === type);
}

/** True from the moment guardians are alerted until the resolution. */
export function isAlertActive({state}: Pick<Alert, 'state'>): boolean {
  return state === 'sent' || state === 'acknowledged';
}

/** True for an active alert that is not a test. */
export function isEmergency(alert: Pick<Alert, 'state' | 'type'>): boolean {
  return alert.type !== 'test' && isAlertActive(alert);
}
