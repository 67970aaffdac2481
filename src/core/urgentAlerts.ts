import {createSelector} from '@reduxjs/toolkit';
import {isEmergency, type Alert} from '../../domain/alert';
import type {RootState} from './rootReducer';
import {selectActiveAlerts} from './serverData/selectors';
import {isWearerAlertRunning, selectWearerAlerts} from './wearerAlerts';

export function selectCountdownAlertId(state: RootState): string | undefined {
  return selectWearerAlerts(state).find(({phase}) => phase === 'countdown')?.id;
}

/** Returns the wearer's newest fall or request for help that is still open. */
export function selectUrgentWearerAlertId(
  state: RootState,
): string | undefined {
  return selectWearerAlerts(state).find(
    alert => alert.type !== 'test' && isWearerAlertRunning(alert),
  )?.id;
}

/** Returns the alerts that no guardian has acknowledged: oldest first, tests last. */
export const selectUnansweredAlerts = createSelector(
  selectActiveAlerts,
  alerts =>
    alerts
      .filter(alert => alert.state === 'sent')
      .sort(
        (left, right) => Number(isEmergency(right)) - Number(isEmergency(left)),
      ),
);

export function selectHasAcknowledged(state: RootState, alert: Alert): boolean {
  return alert.acks.some(ack => ack.guardianId === state.ownerId);
}

/** Returns an unanswered alert, or else one that this guardian is handling. */
export function selectUrgentGuardianAlertId(
  state: RootState,
): string | undefined {
  const alert =
    selectUnansweredAlerts(state)[0] ??
    selectActiveAlerts(state).find(
      candidate =>
        isEmergency(candidate) && selectHasAcknowledged(state, candidate),
    );
  return alert?.id;
}

/** Returns the newest active fall or request for help of one followed wearer. */
export function selectWearerEmergency(
  state: RootState,
  wearerId: string,
): Alert | undefined {
  return selectActiveAlerts(state)
    .filter(alert => alert.wearer.id === wearerId && isEmergency(alert))
    .pop();
}
