import {SECOND_MS} from '../../../domain/time';
import {CHARACTERISTICS} from '../../../domain/vestProtocol/gattProfile';
import type {SessionContext} from '../support/context';
import {createScope, type Scope} from '../support/scope';
import {createTimer, getBackoffMs} from '../support/timers';

/** Three missed status frames. */
const FRAME_TIMEOUT_MS = 95 * SECOND_MS;
/** An attempt that ends sooner counts as a failure, and is retried with backoff. */
const MIN_STABLE_DURATION_MS = 5 * SECOND_MS;

interface VestConnectionHandlers {
  onStatusFrame: (bytes: Uint8Array) => void;
  onEventFrame: (bytes: Uint8Array) => void;
  onDisconnect: () => void;
}

interface VestConnection {
  /** Closes the current connection, then keeps `deviceId` connected, if any. */
  connectTo: (deviceId: string | null) => void;
}

export function createVestConnection(
  {platform, clock, store, addCleanup}: SessionContext,
  handlers: VestConnectionHandlers,
): VestConnection {
  const {bluetooth, logError} = platform;
  let attempt: {deviceId: string; scope: Scope} | undefined;
  let disconnection: Promise<void> = Promise.resolve();
  let failureCount = 0;

  function endAttempt(): void {
    if (attempt) {
      attempt.scope.closeScope();
      disconnection = bluetooth
        .disconnectDevice(attempt.deviceId)
        .catch((error: unknown) => logError('disconnectDevice failed', error));
      attempt = undefined;
      handlers.onDisconnect();
    }
  }

  /** Subscribes, then reads the status. Calls `onEnd` when the link is lost. */
  async function runAttempt(
    deviceId: string,
    scope: Scope,
    onEnd: () => void,
  ): Promise<void> {
    const frameTimer = createTimer(scope.clock);

    function handleStatusFrame(bytes: Uint8Array): void {
      frameTimer.startTimer(onEnd, FRAME_TIMEOUT_MS);
      handlers.onStatusFrame(bytes);
    }

    await disconnection;
    if (scope.isClosed()) {
      return;
    }
    await bluetooth.connectDevice(deviceId, {autoConnect: true});
    if (scope.isClosed()) {
      return;
    }
    frameTimer.startTimer(onEnd, FRAME_TIMEOUT_MS);
    scope.addCleanup(bluetooth.onDisconnect(deviceId, onEnd));
    scope.addCleanup(
      bluetooth.monitorCharacteristic(
        deviceId,
        CHARACTERISTICS.event,
        handlers.onEventFrame,
        onEnd,
      ),
    );
    scope.addCleanup(
      bluetooth.monitorCharacteristic(
        deviceId,
        CHARACTERISTICS.status,
        handleStatusFrame,
        onEnd,
      ),
    );
    const bytes = await bluetooth.readCharacteristic(
      deviceId,
      CHARACTERISTICS.status,
    );
    if (!scope.isClosed()) {
      handleStatusFrame(bytes);
    }
  }

  function startAttempt(deviceId: string): void {
    const scope = createScope(clock, store);
    attempt = {deviceId, scope};

    function connectNow(): void {
      const startedAtMs = clock.getTime();
      const restartAttempt = (): void => {
        if (!scope.isClosed()) {
          const wasStable =
            clock.getTime() - startedAtMs >= MIN_STABLE_DURATION_MS;
          failureCount = wasStable ? 0 : failureCount + 1;
          endAttempt();
          startAttempt(deviceId);
        }
      };
      runAttempt(deviceId, scope, restartAttempt).catch(restartAttempt);
    }

    // No timer before the first retry: iOS relaunches a suspended app only for a pending connection.
    if (failureCount <= 1) {
      connectNow();
    } else {
      scope.clock.scheduleTimeout(connectNow, getBackoffMs(failureCount - 1));
    }
  }

  addCleanup(endAttempt);
  return {
    connectTo: deviceId => {
      endAttempt();
      failureCount = 0;
      if (deviceId !== null) {
        startAttempt(deviceId);
      }
    },
  };
}
