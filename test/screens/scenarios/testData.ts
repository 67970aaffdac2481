import {seedHistory} from '../../../dev/seed/history';
import {withDedicatedConnection} from '../../../server/db/pool';
import {
  addTestGuardian,
  createTestWearer,
} from '../../support/server/testUsers';

export const WEARER_NAME = 'Marie-Thérèse Oberhauser';
export const GUARDIAN_NAME = 'Maximilian de la Fontaine';

export async function createLinkedUsers(server) {
  const wearer = await createTestWearer(server, {
    displayName: WEARER_NAME,
    phone: '+33639980001',
  });
  const guardian = await addTestGuardian(server, wearer, {
    displayName: GUARDIAN_NAME,
    phone: '+33639980002',
    canSeeLocation: true,
    canSeeActivity: true,
  });
  return {wearer, guardian};
}

export function addHistory(server, wearer) {
  return withDedicatedConnection(server.database.url, db =>
    seedHistory(db, {userId: wearer.id, client: wearer}, 0),
  );
}

export async function confirmEmail({mailbox}, user) {
  await user.post('/me/email-code');
  await user.post('/me/confirm-email', {code: mailbox.findCode(user.email)});
}
