import {COUNTDOWN_MS} from '../../domain/alert';
import {MINUTE_MS} from '../../domain/time';
import {
  isConfirmationOverdue,
  type WearerAlert,
  type WearerAlertPhase,
} from './wearerAlerts';

const ANSWER_TIMEOUT_MS = 2 * MINUTE_MS;

/** A phase, refined by the cases in which the wearer should seek other help. */
export type WearerAlertStage =
  WearerAlertPhase | 'unconfirmed' | 'noGuardian' | 'unanswered';

/** Uses the phone's own times: `sentAt` is on the server's clock. */
function getWaitStartMs({request, occurredAt, type}: WearerAlert): number {
  return request
    ? Date.parse(request.requestedAt)
    : Date.parse(occurredAt) + COUNTDOWN_MS[type];
}

export function deriveAlertStage(
  alert: WearerAlert,
  nowMs: number,
): WearerAlertStage {
  const {phase, serverAlert} = alert;
  if (phase === 'sending' && isConfirmationOverdue(alert, nowMs)) {
    return 'unconfirmed';
  }
  if (phase !== 'sent') {
    return phase;
  }
  if (serverAlert?.deliveries.length === 0) {
    return 'noGuardian';
  }
  // Absolute, so that setting the clock back does not withhold other help.
  return Math.abs(nowMs - getWaitStartMs(alert)) >= ANSWER_TIMEOUT_MS
    ? 'unanswered'
    : 'sent';
}
