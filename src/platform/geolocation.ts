import type {Position} from '../../domain/position';
import type {Unsubscribe} from './unsubscribe';

export interface Geolocation {
  /**
   * Requests a fresh fix. The provider may never answer, even after
   * `timeoutMs`, so the caller also runs its own timeout.
   */
  getCurrentPosition: (timeoutMs: number) => Promise<Position>;
  /** Reports every fix, with no distance filter, in the background too. */
  watchPosition: (
    onPosition: (position: Position) => void,
    onError: (error: Error) => void,
  ) => Unsubscribe;
}
