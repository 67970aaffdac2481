import {MAX_FOLLOWED_WEARERS} from '../../domain/link';
import {MINUTE_MS, toIsoTime} from '../../domain/time';
import type {VestState} from '../../domain/vest';
import {VEST_MODELS} from '../../domain/vestModels';
import type {SeedAccount, SeedProfile} from './seedAccount';

const GIVEN_NAMES = [
  'Jan',
  'Marek',
  'Greta',
  'Luca',
  'Hélène',
  'Søren',
  'Inês',
  'Jürgen',
  'Aoife',
  'Łucja',
  'Ömer',
];
const FAMILY_NAMES = [
  'de Vries',
  'Nowak',
  'Lind',
  'Bianchi',
  'Lefèvre',
  'Müller',
  "O'Brien",
];
const OFFLINE_RESIDENT_INDEX = 1;

const VEST_PROBLEMS_BY_INDEX: Record<number, Partial<VestState>> = {
  0: {cartridge: 'expired'},
  12: {batteryPct: 7},
  23: {armed: false},
  31: {faults: ['sensor']},
};

/** The numbers are in a range that the French regulator reserves for fiction. */
export const RESIDENT_PROFILES: SeedProfile[] = Array.from(
  {length: MAX_FOLLOWED_WEARERS - 1},
  (_, index) => ({
    role: 'wearer',
    email: `resident${index + 1}@example.org`,
    displayName: `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${FAMILY_NAMES[index % FAMILY_NAMES.length]}`,
    phone: `+33639980${100 + index}`,
  }),
);

/** Uploads what the resident's phone would: the vest's state and a fix. */
export async function uploadResidentState(
  {client}: SeedAccount,
  index: number,
): Promise<void> {
  const clientSentAt = toIsoTime(Date.now());
  const isOffline = index === OFFLINE_RESIDENT_INDEX;
  const lastSyncAt = isOffline
    ? toIsoTime(performance.timeOrigin - 12 * MINUTE_MS)
    : clientSentAt;
  const vest: VestState = {
    serial: `VL-${310_000 + index}`,
    model: VEST_MODELS[index % 2 === 0 ? 0 : 1].name,
    firmware: '1.4.2',
    armed: true,
    batteryPct: 30 + ((34 + index * 37) % 70),
    cartridge: 'ok',
    faults: [],
    connection: isOffline ? 'disconnected' : 'connected',
    lastSyncAt,
    ...VEST_PROBLEMS_BY_INDEX[index],
  };
  const fix = {
    id: crypto.randomUUID(),
    lat: 48.84 + index / 20_000,
    lng: 2.36,
    accuracyM: 12,
    recordedAt: lastSyncAt,
  };
  await client.post('/vests', {...vest, clientSentAt});
  await client.post('/fixes', {fixes: [fix], clientSentAt});
}
