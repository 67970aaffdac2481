import {isEmergency, type Alert} from './alert';
import {LOCATION_OVERRIDE_DURATION_MS} from './alertSchedule';
import type {LinkPermissions} from './link';

type OverridingAlert = Pick<Alert, 'type' | 'state' | 'acks'>;

interface AccessInput {
  link: LinkPermissions;
  locationSharing: boolean;
  alerts: OverridingAlert[];
  nowMs: number;
}

interface Access {
  category: 'location' | 'alertLocations' | 'activity' | 'emergencyNote';
  isVisible: boolean;
}

function overridesLocation(alert: OverridingAlert, nowMs: number): boolean {
  return (
    isEmergency(alert) &&
    alert.acks.every(
      ({ackAt}) => nowMs - Date.parse(ackAt) < LOCATION_OVERRIDE_DURATION_MS,
    )
  );
}

/** Returns what an active guardian can see now, beyond what every one can. */
export function describeGuardianAccess({
  link,
  locationSharing,
  alerts,
  nowMs,
}: AccessInput): Access[] {
  const isOverridden = alerts.some(alert => overridesLocation(alert, nowMs));
  return [
    {
      category: 'location',
      isVisible: isOverridden || (link.canSeeLocation && locationSharing),
    },
    {category: 'alertLocations', isVisible: link.canSeeLocation},
    {category: 'activity', isVisible: link.canSeeActivity},
    {category: 'emergencyNote', isVisible: isOverridden},
  ];
}
