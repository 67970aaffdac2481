import {MINUTE_MS} from '../../domain/time';
import {useTestServerWithChannels} from '../../test/support/server/jestSupport';
import {
  addTestGuardian,
  createTestWearer,
  signInTestUser,
} from '../../test/support/server/testUsers';
import {waitUntil} from '../../test/support/waitUntil';

const server = useTestServerWithChannels();
let wearer, guardian;

beforeEach(async () => {
  wearer = await createTestWearer(server);
  guardian = await addTestGuardian(server, wearer);
});

function waitForEmptyOutbox() {
  return waitUntil(async () =>
    expect(await server.database.queryRows('select from outbox')).toEqual([]),
  );
}

/** Advancing during an attempt would expire its lease, and could repeat it. */
async function advanceAndDeliver(elapsedMs) {
  await waitForEmptyOutbox();
  await server.advanceTime(elapsedMs);
  await waitForEmptyOutbox();
}

async function countEmailsAfter(elapsedMs, subjectPattern) {
  await advanceAndDeliver(elapsedMs);
  return server.smtp
    .listMessages(guardian.email)
    .filter(({subject}) => subjectPattern.test(subject)).length;
}

test.each([
  [/Nobody has answered/, 5, () => wearer.sendAlert({type: 'sos'})],
  [/is offline/, 15, () => wearer.uploadVest()],
])(
  'e-mails %s once, after %i min and no earlier',
  async (subjectPattern, minuteCount, startDelay) => {
    await server.smtp.confirmEmail(guardian);
    await startDelay();

    const emailCounts = [];
    for (const elapsedMs of [minuteCount * MINUTE_MS - 1, 1, 30 * MINUTE_MS]) {
      emailCounts.push(await countEmailsAfter(elapsedMs, subjectPattern));
    }

    expect(emailCounts).toEqual([0, 1, 1]);
  },
);

test('relays each repeat to the push tokens of the phones that are still signed in', async () => {
  const otherPhone = await signInTestUser(server, guardian);
  const device = {platform: 'ios', appVersion: '1.0.0'};
  await guardian.put('/me/push-token', {token: 'first', ...device});
  await otherPhone.put('/me/push-token', {token: 'second', ...device});
  await wearer.sendAlert();
  await server.relay.waitForKinds(guardian, ['alert_sent']);

  await guardian.post('/auth/logout');
  await advanceAndDeliver(MINUTE_MS);

  const requests = await server.relay.waitForKinds(guardian, [
    'alert_sent',
    'alert_repeated',
  ]);
  expect(
    requests.map(({body}) =>
      body.recipient.pushTokens.map(({token}) => token).sort(),
    ),
  ).toEqual([['first', 'second'], ['second']]);
});
