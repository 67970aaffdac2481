import {randomUUID} from 'node:crypto';
import {createApiClient} from '../support/server/apiClient';
import {useDeployment} from '../support/server/deployment';
import {createTestNetwork, expectApiError} from '../support/server/jestSupport';
import {
  createTestGuardian,
  createTestWearer,
} from '../support/server/testUsers';

const deployment = useDeployment();
const {startProcess, runAdmin} = deployment;

const expectFailure = async (result, expectedText) =>
  expect(await result).toEqual({
    exitCode: 1,
    output: expect.stringContaining(expectedText),
  });

test("lists a ticket without the user's control characters, answers it with a notification, and closes it", async () => {
  const wearer = await createTestWearer(await startProcess());
  await deployment.smtp.confirmEmail(wearer);
  const socket = await wearer.connectSocket();
  const {id} = await wearer.post('/tickets', {
    subject: 'Help\u001b[2J\u009b\u202eme',
    message: 'Hello\nemail: forged@example.org',
  });

  const {output} = await runAdmin(['list-tickets']);
  expect(output).toContain(`id: ${id}\n`);
  expect(output).toContain(
    'subject: Help [2J me\nmessage: Hello\n  | email: forged@example.org\n',
  );

  await runAdmin(['answer-ticket', id, 'Press both tabs.']);
  const ticket = await socket.waitForEvent('ticket:update');
  expect(ticket).toMatchObject({
    id,
    status: 'answered',
    answer: 'Press both tabs.',
  });
  expect((await wearer.get('/tickets')).items).toEqual([ticket]);
  expect((await deployment.smtp.takeMessage(wearer.email)).subject).toBe(
    'Vestline support has answered you',
  );

  await runAdmin(['close-ticket', id]);
  expect((await wearer.get('/tickets')).items).toEqual([
    {...ticket, status: 'closed'},
  ]);
  expect((await runAdmin(['list-tickets'])).output).toBe('0 open\n');
  await expectFailure(runAdmin(['close-ticket', '7']), 'id must be a UUID');
  await expectFailure(
    runAdmin(['close-ticket', randomUUID()]),
    'The ticket was not found',
  );
});

test('issues a reset code on a server with no mail server', async () => {
  const server = await startProcess({SMTP_URL: ''});
  const {email} = await createTestWearer(server);
  const client = createApiClient(server);

  const [code] = (
    await runAdmin(['issue-reset-code', email.toUpperCase()])
  ).output.match(/\d{6}/);

  expect(await client.post('/auth/reset-code', {email})).toEqual({
    delivery: 'operator',
  });
  expect(
    (
      await client.post('/auth/reset-password', {
        email,
        code,
        newPassword: 'a new password',
      })
    ).user.email,
  ).toBe(email);
  await expectFailure(
    runAdmin(['issue-reset-code', 'nobody@example.org']),
    'No account',
  );
});

test('deletes an account only after its address is typed', async () => {
  const {wearer, guardianSocket} = await createTestNetwork(
    await startProcess(),
  );
  const deleteAccount = input =>
    runAdmin(['delete-account', wearer.email], {input});

  await expectFailure(deleteAccount(''), 'Nothing was deleted');
  await expectFailure(deleteAccount('yes\n'), 'Nothing was deleted');
  expect((await deleteAccount(`${wearer.email}\n`)).exitCode).toBe(0);

  expect(await guardianSocket.waitForEvent('link:removed')).toMatchObject({
    wearerId: wearer.id,
  });
  await expectApiError(wearer.sendRequest('GET', '/me'), 'unauthenticated');
});

test('sends a test message on each channel, and reports one that fails', async () => {
  const {smtp, relay} = deployment;
  const guardian = await createTestGuardian(await startProcess());

  expect((await runAdmin(['test-channels', guardian.email])).exitCode).toBe(0);

  expect((await smtp.takeMessage(guardian.email)).subject).toContain('[Test]');
  await relay.waitForKinds(guardian, ['channel_test']);
  relay.statuses.set(guardian.id, 401);
  await expectFailure(
    runAdmin(['test-channels', guardian.email]),
    'status 401',
  );
});
