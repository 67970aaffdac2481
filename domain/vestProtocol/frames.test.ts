import {
  decodeEventFrame,
  decodeStatusFrame,
  encodeAckCommand,
  encodeArmCommand,
} from './frames';
import {normalizeDeviceLabel} from './gattProfile';

// The byte strings are the examples in docs/vest-protocol.md.
const parseHex = text => Buffer.from(text.replaceAll(' ', ''), 'hex');
const FALL_FRAME = parseHex('01 01 07000000 2a00 dc050000 4001');

test('decodes a status frame', () => {
  expect(decodeStatusFrame(parseHex('01 01 52 01 0200'))).toEqual({
    armed: true,
    batteryPct: 82,
    cartridge: 'used',
    faults: ['inflator'],
  });
});

test('keeps the values of a newer firmware as unknown, and ignores appended bytes', () => {
  expect(decodeStatusFrame(parseHex('01 fe ff 63 0080 aabb'))).toEqual({
    armed: false,
    batteryPct: null,
    cartridge: 'unknown',
    faults: ['bit_15'],
  });
});

test('decodes a fall frame', () => {
  expect(decodeEventFrame(FALL_FRAME)).toEqual({
    isFall: true,
    bootCount: 7,
    sequenceNumber: 42,
    ageMs: 1500,
    dropHeightM: 3.2,
  });
});

test('encodes commands', () => {
  expect(Buffer.from(encodeArmCommand(true))).toEqual(parseHex('01 01'));
  expect(Buffer.from(encodeArmCommand(false))).toEqual(parseHex('01 02'));
  expect(Buffer.from(encodeAckCommand(decodeEventFrame(FALL_FRAME)))).toEqual(
    parseHex('01 03 07000000 2a00'),
  );
});

test.each([
  ['01 01 52', 'frame length must be at least 6, received 3'],
  ['02 01 52 00 0000', 'frame version must be 1, received 2'],
])('rejects the status frame %s', (hex, expectedMessage) => {
  expect(() => decodeStatusFrame(parseHex(hex))).toThrow(expectedMessage);
});

test('removes the padding of a Device Information string', () => {
  expect(normalizeDeviceLabel('VL-204817 \0\0')).toBe('VL-204817');
});
