import type {EventType} from './event';
import type {LinkPermissions} from './link';

interface PositionSource {
  type: EventType;
  /** The wearer's current setting. */
  locationSharing: boolean;
  /**
   * True while the event's alert shows its position to every active guardian.
   */
  overridesLocation?: boolean;
}

/**
 * Whether an active guardian who can see an event can also see its position.
 */
export function canSeeEventPosition(
  {type, locationSharing, overridesLocation = false}: PositionSource,
  {canSeeLocation}: Pick<LinkPermissions, 'canSeeLocation'>,
): boolean {
  const isShared = locationSharing || type === 'fall' || type === 'sos';
  return overridesLocation || (canSeeLocation && isShared);
}
