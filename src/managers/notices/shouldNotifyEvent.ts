import type {EventType} from '../../../domain/event';
import type {RootState} from '../../core/rootReducer';

/** Only faults and low battery have a notification, and both can be muted. */
export function shouldNotifyEvent(
  {serverData: {user}}: RootState,
  type: EventType,
): boolean {
  return (
    (type === 'fault' && !user?.muteFaults) ||
    (type === 'low_battery' && !user?.muteLowBattery)
  );
}
