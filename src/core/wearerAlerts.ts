import {createSelector} from '@reduxjs/toolkit';
import {COUNTDOWN_MS, type Alert, type AlertState} from '../../domain/alert';
import {SECOND_MS} from '../../domain/time';
import type {Fall, LocalAlert} from './localAlerts.slice';
import type {RootState} from './rootReducer';

const CONFIRMATION_TIMEOUT_MS = 5 * SECOND_MS;

/** A phase ending in -ing is an action that the server has not confirmed. */
export type WearerAlertPhase =
  AlertState | 'sending' | 'cancelling' | 'resolving';

export interface WearerAlert extends LocalAlert {
  phase: WearerAlertPhase;
  /** Undefined until the server confirms that it stored the alert. */
  serverAlert: Alert | undefined;
}

function derivePhase(
  {request}: LocalAlert,
  serverState: AlertState = 'countdown',
): WearerAlertPhase {
  if (serverState === 'cancelled' || serverState === 'resolved' || !request) {
    return serverState;
  }
  if (request.action === 'send') {
    return serverState === 'countdown' ? 'sending' : serverState;
  }
  return request.action === 'cancel' ? 'cancelling' : 'resolving';
}

/** Returns the wearer's alerts, the most recently opened first. */
export const selectWearerAlerts = createSelector(
  (state: RootState) => state.localAlerts,
  (state: RootState) => state.serverData.alerts,
  (localAlerts, serverAlerts): WearerAlert[] =>
    Object.values(localAlerts)
      .map(localAlert => {
        const serverAlert = serverAlerts[localAlert.id];
        return {
          ...localAlert,
          position: localAlert.position ?? serverAlert?.position ?? null,
          phase: derivePhase(localAlert, serverAlert?.state),
          serverAlert,
        };
      })
      .reverse(),
);

export function selectWearerAlert(
  state: RootState,
  alertId: string,
): WearerAlert | undefined {
  return selectWearerAlerts(state).find(alert => alert.id === alertId);
}

const RUNNING_PHASES: WearerAlertPhase[] = [
  'countdown',
  'sending',
  'sent',
  'acknowledged',
];

/** False from the moment anyone cancels or resolves it, confirmed or not. */
export function isWearerAlertRunning({phase}: WearerAlert): boolean {
  return RUNNING_PHASES.includes(phase);
}

export function isWearerAlertClosed({phase}: WearerAlert): boolean {
  return phase === 'cancelled' || phase === 'resolved';
}

/**
 * Returns the merged fall of an alert whose cancellation this phone has no record
 * of: it came from another phone or an earlier process, and can predate that fall.
 */
export function findOrphanedFall({
  mergedFall,
  request,
  serverAlert,
}: WearerAlert): Fall | undefined {
  const isCancelledByWearer =
    serverAlert?.state === 'cancelled' ||
    (serverAlert?.outcome === 'false_alarm' &&
      serverAlert.resolvedBy?.id === serverAlert.wearer.id);
  return isCancelledByWearer && (!request || request.action === 'send')
    ? mergedFall
    : undefined;
}

export function isAlarmSounding({
  phase,
  type,
  isSilenced,
}: WearerAlert): boolean {
  return (
    type !== 'test' &&
    !isSilenced &&
    (phase === 'countdown' || phase === 'sending' || phase === 'sent')
  );
}

/** Clamped, so that setting the phone's clock back cannot extend it further. */
export function getRemainingCountdownMs(
  {type, occurredAt}: LocalAlert,
  nowMs: number,
): number {
  const elapsedMs = Math.max(0, nowMs - Date.parse(occurredAt));
  return Math.max(0, COUNTDOWN_MS[type] - elapsedMs);
}

/** True when the fall or the send is unconfirmed for too long: offer the SMS. */
export function isConfirmationOverdue(
  {phase, serverAlert, request, openedAt}: WearerAlert,
  nowMs: number,
): boolean {
  const unconfirmedSince = serverAlert ? request?.requestedAt : openedAt;
  return (
    (phase === 'countdown' || phase === 'sending') &&
    unconfirmedSince !== undefined &&
    // Absolute, so that setting the clock back does not withhold the SMS.
    Math.abs(nowMs - Date.parse(unconfirmedSince)) >= CONFIRMATION_TIMEOUT_MS
  );
}
