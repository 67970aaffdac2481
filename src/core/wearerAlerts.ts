import {createSelector} from '@reduxjs/toolkit';
import {COUNTDOWN_MS, type Alert, type AlertState} from '../../domain/alert';
import {SECOND_MS} from '../../domain/time';
import type {LocalAlert} from './localAlerts.slice';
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

export function isWearerAlertClosed({phase}: WearerAlert): boolean {
  return phase === 'cancelled' || phase === 'resolved';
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
    nowMs - Date.parse(unconfirmedSince) >= CONFIRMATION_TIMEOUT_MS
  );
}
