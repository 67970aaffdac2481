import {utf8} from '@scure/base';
import {v4 as generateUuid, v5 as deriveUuid} from 'uuid';
import {SECOND_MS, toIsoTime} from '../../../domain/time';
import {
  deriveVestEvents,
  deriveVestReading,
  INITIAL_VEST_READING,
} from '../../../domain/vestEvents';
import {
  decodeEventFrame,
  decodeStatusFrame,
  encodeAckCommand,
  encodeArmCommand,
} from '../../../domain/vestProtocol/frames';
import {
  CHARACTERISTICS,
  normalizeDeviceLabel,
} from '../../../domain/vestProtocol/gattProfile';
import {
  markVestDisconnected,
  setBluetoothPower,
} from '../../core/bluetooth.slice';
import type {RootState} from '../../core/rootReducer';
import {
  removePairedVest,
  selectPairedVest,
  storeVestStatus,
  type PairedVest,
} from '../../core/vest.slice';
import type {Unsubscribe} from '../../platform/unsubscribe';
import type {WearerAlertManager} from '../alerts/wearerAlertManager';
import {notifyVestEvent} from '../notices/vestNotices';
import type {SessionContext} from '../support/context';
import {enforceTimeout} from '../support/timers';
import type {EventQueue} from '../uploads/eventQueue';
import {createVestConnection} from './vestConnection';
import {createVestScanner, type VestScanner} from './vestScanner';

const COMMAND_TIMEOUT_MS = 10 * SECOND_MS;

export interface VestManager extends VestScanner {
  /** Resolves once the vest's identity and status are read and stored. */
  pairVest: (deviceId: string) => Promise<void>;
  /** Resolves once the vest reports the requested state. */
  setVestArmed: (armed: boolean) => Promise<void>;
  reconnectVest: () => void;
  forgetVest: () => void;
}

/** On iOS, the first use of Bluetooth shows the permission prompt. */
function selectCanUseBluetooth(state: RootState): boolean {
  return (
    state.vest.pairedVest !== null || state.permissions.bluetooth === 'granted'
  );
}

function selectConnectableDeviceId(state: RootState): string | null {
  return (
    (state.bluetooth.isPoweredOn && state.vest.pairedVest?.deviceId) || null
  );
}

export function startVestManager(
  context: SessionContext,
  eventQueue: EventQueue,
  {reportFall}: WearerAlertManager,
): VestManager {
  const {store, clock, watchState, logRejection} = context;
  const {bluetooth, logError} = context.platform;
  const scanner = createVestScanner(context);
  let stopPowerWatch: Unsubscribe | undefined;

  function requirePairedVest(): PairedVest {
    const vest = selectPairedVest(store.getState());
    if (!vest) {
      throw new Error('pairedVest is null');
    }
    return vest;
  }

  async function readLabel(
    deviceId: string,
    name: 'model' | 'serial' | 'firmware',
  ): Promise<string> {
    const bytes = await bluetooth.readCharacteristic(
      deviceId,
      CHARACTERISTICS[name],
    );
    return normalizeDeviceLabel(utf8.encode(bytes));
  }

  function applyStatusFrame(
    previous: Omit<PairedVest, 'lastSyncAt'>,
    bytes: Uint8Array,
  ): void {
    const lastSyncAt = toIsoTime(clock.getTime());
    const vest = {
      ...previous,
      ...deriveVestReading(previous, decodeStatusFrame(bytes)),
      lastSyncAt,
    };
    for (const event of deriveVestEvents(previous, vest)) {
      eventQueue.enqueueItem({
        ...event,
        id: generateUuid(),
        occurredAt: lastSyncAt,
      });
      notifyVestEvent(context, event, vest);
    }
    store.dispatch(storeVestStatus(vest));
  }

  async function handleEventFrame(bytes: Uint8Array): Promise<void> {
    const {deviceId, pairingId} = requirePairedVest();
    const frame = decodeEventFrame(bytes);
    if (frame.isFall) {
      // Rejects if storage fails. The vest then keeps the frame and repeats it.
      await reportFall({
        id: deriveUuid(`${frame.bootCount}:${frame.sequenceNumber}`, pairingId),
        occurredAt: toIsoTime(clock.getTime() - frame.ageMs),
        dropHeightM: frame.dropHeightM,
      });
    }
    await bluetooth.writeCharacteristic(
      deviceId,
      CHARACTERISTICS.command,
      encodeAckCommand(frame),
    );
  }

  const connection = createVestConnection(context, {
    onStatusFrame: bytes => {
      try {
        applyStatusFrame(requirePairedVest(), bytes);
      } catch (error) {
        logError('status frame was ignored', error);
      }
    },
    onEventFrame: bytes =>
      logRejection('handleEventFrame', handleEventFrame(bytes)),
    onDisconnect: () => store.dispatch(markVestDisconnected()),
  });

  async function pairVest(deviceId: string): Promise<void> {
    scanner.stopScan();
    try {
      await bluetooth.connectDevice(deviceId, {autoConnect: false});
      const identity = {
        deviceId,
        pairingId: generateUuid(),
        model: await readLabel(deviceId, 'model'),
        serial: await readLabel(deviceId, 'serial'),
        firmware: await readLabel(deviceId, 'firmware'),
      };
      // This characteristic requires encryption, so reading it creates the bond.
      const bytes = await bluetooth.readCharacteristic(
        deviceId,
        CHARACTERISTICS.status,
      );
      applyStatusFrame({...identity, ...INITIAL_VEST_READING}, bytes);
    } catch (error) {
      logRejection('disconnectDevice', bluetooth.disconnectDevice(deviceId));
      throw error;
    }
  }

  async function writeArmCommand(armed: boolean): Promise<void> {
    const {deviceId} = requirePairedVest();
    await bluetooth.writeCharacteristic(
      deviceId,
      CHARACTERISTICS.command,
      encodeArmCommand(armed),
    );
    const bytes = await bluetooth.readCharacteristic(
      deviceId,
      CHARACTERISTICS.status,
    );
    applyStatusFrame(requirePairedVest(), bytes);
    if (requirePairedVest().armed !== armed) {
      throw new Error(`vest reports armed ${!armed}, expected ${armed}`);
    }
  }

  watchState(selectCanUseBluetooth, canUseBluetooth => {
    stopPowerWatch?.();
    stopPowerWatch = canUseBluetooth
      ? bluetooth.onPowerChange(isPoweredOn =>
          store.dispatch(setBluetoothPower(isPoweredOn)),
        )
      : undefined;
  });
  context.addCleanup(() => stopPowerWatch?.());
  watchState(selectConnectableDeviceId, connection.connectTo);

  return {
    ...scanner,
    pairVest,
    setVestArmed: armed =>
      enforceTimeout(clock, writeArmCommand(armed), COMMAND_TIMEOUT_MS),
    reconnectVest: () =>
      connection.connectTo(selectConnectableDeviceId(store.getState())),
    forgetVest: () => void store.dispatch(removePairedVest()),
  };
}
