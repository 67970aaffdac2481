import {MINUTE_MS} from '../../domain/time';
import {
  expectApiError,
  useTestServerWithChannels,
} from '../../test/support/server/jestSupport';
import {createTestGuardian} from '../../test/support/server/testUsers';

const server = useTestServerWithChannels();

/** Requests a code, submits `wrongCodeCount` others, and returns the right one. */
async function submitWrongCodes(user, wrongCodeCount) {
  await user.post('/me/email-code');
  const code = await server.smtp.takeCode(user.email);
  const wrongCode = code.replace(/^\d/, digit =>
    String((Number(digit) + 1) % 10),
  );
  for (let index = 0; index < wrongCodeCount; index += 1) {
    await user.sendRequest('POST', '/me/confirm-email', {code: wrongCode});
  }
  return code;
}

test('accepts the right code on the fifth attempt, just before it expires', async () => {
  const user = await createTestGuardian(server);
  const code = await submitWrongCodes(user, 4);
  await server.advanceTime(15 * MINUTE_MS - 1);

  expect(await user.post('/me/confirm-email', {code})).toMatchObject({
    emailStatus: 'confirmed',
  });
});

test('counts wrong codes across new codes and a restart', async () => {
  const user = await createTestGuardian(server);
  await submitWrongCodes(user, 4);
  await submitWrongCodes(user, 4);
  await server.restartServer();
  const code = await submitWrongCodes(user, 2);

  await expectApiError(
    user.sendRequest('POST', '/me/confirm-email', {code}),
    'rate_limited',
  );
});
