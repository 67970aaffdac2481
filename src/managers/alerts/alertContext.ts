import type {DurableMap} from '../../core/storage/DurableMap';
import type {PositionSource} from '../location/positionSource';
import type {SessionContext} from '../support/context';
import type {EventQueue} from '../uploads/eventQueue';
import type {LocalAlertStore} from './localAlertStore';

/** The dependencies that the parts of the wearer's alert manager share. */
export interface AlertContext extends SessionContext {
  eventQueue: EventQueue;
  positionSource: PositionSource;
  localAlerts: LocalAlertStore;
  handledFallIds: DurableMap<true>;
  /** Resolves once the stored records are read, or that has timed out. */
  initialLoad: Promise<unknown>;
}
