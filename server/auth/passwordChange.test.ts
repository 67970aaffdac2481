import {MINUTE_MS} from '../../domain/time';
import {createApiClient} from '../../test/support/server/apiClient';
import {
  expectApiError,
  useTestServerWithChannels,
} from '../../test/support/server/jestSupport';
import {
  createTestGuardian,
  createTestWearer,
  signInTestUser,
  TEST_PASSWORD,
} from '../../test/support/server/testUsers';
import {waitUntil} from '../../test/support/waitUntil';

const server = useTestServerWithChannels();
const newPassword = 'a new password';

const requestCode = email =>
  createApiClient(server).sendRequest('POST', '/auth/reset-code', {email});
const resetPassword = (email, code) =>
  createApiClient(server).sendRequest('POST', '/auth/reset-password', {
    email,
    code,
    newPassword,
  });
const expectIncorrectCode = response =>
  expectApiError(response, 'invalid_input', {
    code: 'verification_code_incorrect',
  });
const createWrongCode = code => (code === '000000' ? '000001' : '000000');

async function createUserWithResetCode() {
  const user = await createTestWearer(server);
  await requestCode(user.email);
  return {
    user,
    email: user.email,
    code: await server.smtp.takeCode(user.email),
  };
}

async function expectSignedOut(client, {socket}) {
  await expectApiError(client.sendRequest('GET', '/me'), 'unauthenticated');
  await waitUntil(() => expect(socket.connected).toBe(false));
}

async function expectNewPassword(user) {
  await expect(signInTestUser(server, user)).rejects.toThrow(
    'invalid_credentials',
  );
  await signInTestUser(server, user, newPassword);
}

test('resets the password once per code, signs in, and ends the other sessions', async () => {
  const {user, email, code} = await createUserWithResetCode();
  const socket = await user.connectSocket();

  const {body} = await resetPassword(email, code);

  expect(await createApiClient(server, body).get('/me')).toEqual(body.user);
  await expectSignedOut(user, socket);
  await expectNewPassword(user);
  await expectIncorrectCode(resetPassword(email, code));
});

test('refuses a code after 15 min', async () => {
  const {email, code} = await createUserWithResetCode();

  await server.advanceTime(15 * MINUTE_MS);

  await expectIncorrectCode(resetPassword(email, code));
});

test('refuses the right code after 5 wrong ones from any address', async () => {
  const {email, code} = await createUserWithResetCode();

  await Promise.all(
    [1, 2, 3, 4, 5].map(() =>
      expectIncorrectCode(resetPassword(email, createWrongCode(code))),
    ),
  );

  await expectIncorrectCode(resetPassword(email, code));
});

test('answers alike for a registered and an unregistered address, whatever the mail server does', async () => {
  const {email} = await createTestWearer(server);
  server.smtp.behaviors.set(email, 'hang');
  const listAnswers = async address => {
    const answers = [];
    for (let index = 0; index < 6; index += 1) {
      answers.push((await requestCode(address)).body);
    }
    return answers;
  };

  const answers = await listAnswers(email);

  expect(answers).toMatchObject([
    ...Array(5).fill({delivery: 'email'}),
    {error: {code: 'rate_limited'}},
  ]);
  expect(await listAnswers('nobody@example.org')).toEqual(answers);
  await expectIncorrectCode(resetPassword('nobody@example.org', '123456'));
  expect(server.smtp.attemptedAddresses).not.toContain('nobody@example.org');
});

test('changes the password, keeps this session, and ends the others and any reset code', async () => {
  const {user, email, code} = await createUserWithResetCode();
  const otherPhone = await signInTestUser(server, user);
  const otherSocket = await otherPhone.connectSocket();
  const changePassword = currentPassword =>
    user.sendRequest('POST', '/me/password', {currentPassword, newPassword});

  await expectApiError(changePassword('wrong password'), 'invalid_input', {
    currentPassword: 'password_incorrect',
  });
  expect((await changePassword(TEST_PASSWORD)).status).toBe(204);

  expect((await user.get('/me')).id).toBe(user.id);
  await expectSignedOut(otherPhone, otherSocket);
  await expectNewPassword(user);
  await expectIncorrectCode(resetPassword(email, code));
});

test('confirms an address with its own code, which resets no password', async () => {
  const guardian = await createTestGuardian(server);
  expect(guardian.user.emailStatus).toBe('unconfirmed');
  await guardian.post('/me/email-code');
  const code = await server.smtp.takeCode(guardian.email);

  await expectIncorrectCode(resetPassword(guardian.email, code));
  await expectIncorrectCode(
    guardian.sendRequest('POST', '/me/confirm-email', {
      code: createWrongCode(code),
    }),
  );

  expect((await guardian.post('/me/confirm-email', {code})).emailStatus).toBe(
    'confirmed',
  );
});

test('says so when the mail server refuses the confirmation code', async () => {
  const guardian = await createTestGuardian(server);
  server.smtp.behaviors.set(guardian.email, 'reject');

  await expectApiError(
    guardian.sendRequest('POST', '/me/email-code'),
    'email_unavailable',
  );
});
