import {MAX_VEST_LABEL_LENGTH} from '../vest';

export interface CharacteristicAddress {
  serviceUuid: string;
  characteristicUuid: string;
}

/** Expands a 16-bit Bluetooth SIG number to its 128-bit UUID. */
function toStandardUuid(assignedNumber: string): string {
  return `0000${assignedNumber}-0000-1000-8000-00805f9b34fb`;
}

function toVestlineUuid(index: string): string {
  return `7e57${index}-5b1d-4c8a-9f3e-2a6d0c4b8e71`;
}

function createStandardAddress(
  serviceNumber: string,
  characteristicNumber: string,
): CharacteristicAddress {
  return {
    serviceUuid: toStandardUuid(serviceNumber),
    characteristicUuid: toStandardUuid(characteristicNumber),
  };
}

export const VEST_SERVICE_UUID = toVestlineUuid('0001');

function createVestAddress(index: string): CharacteristicAddress {
  return {
    serviceUuid: VEST_SERVICE_UUID,
    characteristicUuid: toVestlineUuid(index),
  };
}

export const CHARACTERISTICS = {
  model: createStandardAddress('180a', '2a24'),
  serial: createStandardAddress('180a', '2a25'),
  firmware: createStandardAddress('180a', '2a26'),
  status: createVestAddress('0002'),
  event: createVestAddress('0003'),
  command: createVestAddress('0004'),
};

/** Firmware often pads a Device Information string with NUL, which the API rejects. */
export function normalizeDeviceLabel(label: string): string {
  return (
    label.replace(/\0.*/s, '').trim().slice(0, MAX_VEST_LABEL_LENGTH) || '?'
  );
}

/** Parses the advertised local name, `<model>|<serial>`. */
export function parseAdvertisedName(
  name: string | null,
): {model: string; serial: string} | null {
  const [model, serial] = name?.split('|') ?? [];
  return model && serial ? {model, serial} : null;
}
