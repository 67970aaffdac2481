import {HEARTBEAT_INTERVAL_MS} from '../../domain/vest';
import {withDedicatedConnection, type Connection} from '../../server/db/pool';
import type {Mailbox} from '../standIns/mailbox';
import {TEST_LOGINS} from '../testLogins';
import {seedHistory} from './history';
import {RESIDENT_PROFILES, uploadResidentState} from './residents';
import {
  createActiveLink,
  openSeedAccount,
  requestLink,
  type SeedAccount,
  type SeedProfile,
} from './seedAccount';

const ALL_PERMISSIONS = {canSeeLocation: true, canSeeActivity: true};
/** The seeded guardian also follows this many of the carer's residents. */
const SHARED_RESIDENT_COUNT = 4;

const PROFILES = {
  wearer: {
    role: 'wearer',
    email: TEST_LOGINS.wearer.email,
    displayName: 'Odile Martin',
    phone: '+33639980001',
  },
  guardian: {
    role: 'guardian',
    email: TEST_LOGINS.guardian.email,
    displayName: 'Claire Martin',
    phone: '+33639980002',
  },
  carer: {
    role: 'guardian',
    email: TEST_LOGINS.carer.email,
    displayName: 'Amara Diallo',
    phone: '+33639980003',
  },
  applicant: {
    role: 'guardian',
    email: 'tomas@example.org',
    displayName: 'Tomás Ferreira',
    phone: '+33639980004',
  },
} satisfies Record<string, SeedProfile>;

interface SeedOptions {
  serverUrl: string;
  databaseUrl: string;
  mailbox: Mailbox;
}

interface Guardians {
  guardian: SeedAccount;
  carer: SeedAccount;
}

async function seedGuardian(
  {serverUrl, mailbox}: SeedOptions,
  profile: SeedProfile,
): Promise<SeedAccount> {
  const guardian = await openSeedAccount(serverUrl, profile);
  if (guardian.isNew) {
    await guardian.client.post('/me/email-code');
    await guardian.client.post('/me/confirm-email', {
      code: mailbox.findCode(profile.email),
    });
  }
  return guardian;
}

async function seedWearer(
  db: Connection,
  serverUrl: string,
  {guardian, carer}: Guardians,
): Promise<void> {
  const wearer = await openSeedAccount(serverUrl, PROFILES.wearer);
  if (wearer.isNew) {
    await wearer.client.patch('/me', {
      locationSharing: true,
      emergencyNote:
        '12 rue des Lilas, 2nd floor. Door code 4471. I take blood thinners.',
    });
    await seedHistory(db, wearer, 0);
    await createActiveLink(wearer, guardian, ALL_PERMISSIONS);
    await createActiveLink(wearer, carer, {canSeeActivity: true});
    await requestLink(
      wearer,
      await openSeedAccount(serverUrl, PROFILES.applicant),
    );
  }
}

async function seedResidents(
  db: Connection,
  serverUrl: string,
  {guardian, carer}: Guardians,
): Promise<SeedAccount[]> {
  const residents = await Promise.all(
    RESIDENT_PROFILES.map(profile => openSeedAccount(serverUrl, profile)),
  );
  for (const [index, resident] of residents.entries()) {
    if (resident.isNew) {
      await resident.client.patch('/me', {locationSharing: true});
      await seedHistory(db, resident, index + 1);
      for (const follower of index < SHARED_RESIDENT_COUNT
        ? [carer, guardian]
        : [carer]) {
        await createActiveLink(resident, follower, ALL_PERMISSIONS);
      }
    }
  }
  return residents;
}

/** Creates the accounts that are missing, then keeps the residents' vests online. */
export async function seedDatabase(options: SeedOptions): Promise<void> {
  const {serverUrl, databaseUrl, mailbox} = options;
  const guardians = {
    guardian: await seedGuardian(options, PROFILES.guardian),
    carer: await seedGuardian(options, PROFILES.carer),
  };
  const residents = await withDedicatedConnection(databaseUrl, async db => {
    await seedWearer(db, serverUrl, guardians);
    return seedResidents(db, serverUrl, guardians);
  });
  mailbox.state.setState({messages: []});

  await Promise.all(residents.map(uploadResidentState));
  // Settled, since a developer can delete a resident's account from the preview.
  setInterval(
    () => void Promise.allSettled(residents.map(uploadResidentState)),
    HEARTBEAT_INTERVAL_MS,
  );
}
