import {execFileSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {useDeployment} from '../support/server/deployment';
import {createTestNetwork, expectApiError} from '../support/server/jestSupport';
import {createTestDatabase} from '../support/server/testDatabase';
import {
  addTestGuardian,
  createTestWearer,
  signInTestUser,
} from '../support/server/testUsers';

const deployment = useDeployment();
const {startProcess, addCleanup} = deployment;

function generateCertificate() {
  const directory = mkdtempSync(join(tmpdir(), 'vestline-tls-'));
  addCleanup(() => rmSync(directory, {recursive: true}));
  const command =
    'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=vestline -addext subjectAltName=IP:127.0.0.1 -out cert.pem -keyout key.pem';
  execFileSync('openssl', command.split(' '), {cwd: directory, stdio: 'pipe'});
  return {
    TLS_CERT_FILE: join(directory, 'cert.pem'),
    TLS_KEY_FILE: join(directory, 'key.pem'),
  };
}

async function expectAlertDelivery(
  wearerServer,
  guardianServer = wearerServer,
) {
  const wearer = await createTestWearer(wearerServer);
  const guardian = await addTestGuardian(guardianServer, wearer);
  const socket = await (
    await signInTestUser(guardianServer, guardian)
  ).connectSocket();
  const alert = await wearer.sendAlert();
  expect(await socket.waitForEvent('alert:sent')).toEqual(alert);
}

test('signs in and delivers an alert over its own TLS, and serves no plain request', async () => {
  const tlsSettings = generateCertificate();
  const server = await startProcess({...tlsSettings, TRUST_PROXY: ''});

  await expectAlertDelivery({
    ...server,
    certificate: readFileSync(tlsSettings.TLS_CERT_FILE),
  });
  await expect(fetch(`http://127.0.0.1:${server.port}/me`)).rejects.toThrow(
    'fetch failed',
  );
});

test('refuses plain requests and sockets behind a proxy, except /health', async () => {
  const server = await startProcess();
  const wearer = await createTestWearer(server);

  await expectApiError(
    wearer.sendRequest('GET', '/me', undefined, {'X-Forwarded-Proto': 'http'}),
    'tls_required',
  );
  await expect(wearer.connectSocket({extraHeaders: {}})).rejects.toThrow(
    'websocket error',
  );
  expect(
    (await fetch(`${server.url}/socket.io/?EIO=4&transport=polling`)).status,
  ).toBe(403);
  expect((await fetch(`${server.url}/me`)).status).toBe(400);
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
});

test('migrates once when several processes start together, and delivers between them', async () => {
  const servers = await Promise.all([1, 2, 3].map(() => startProcess()));

  expect(
    await deployment.database.queryRows(
      'select hash from drizzle.__drizzle_migrations group by hash having count(*) > 1',
    ),
  ).toEqual([]);
  await expectAlertDelivery(servers[0], servers[2]);
});

test("marks a guardian unreachable after the process with the guardian's socket is killed", async () => {
  const [wearerServer, guardianServer] = await Promise.all([
    startProcess(),
    startProcess(),
  ]);
  const wearer = await createTestWearer(wearerServer);
  const guardian = await addTestGuardian(guardianServer, wearer);
  const wearerSocket = await wearer.connectSocket();
  await guardian.connectSocket();
  await wearerSocket.waitForEvent(
    'link:update',
    link => link.reachability === 'app',
  );
  wearerSocket.events.length = 0;

  await guardianServer.stopServer('SIGKILL');

  expect((await wearerSocket.waitForEvent('link:update')).reachability).toBe(
    'none',
  );
});

test('exits with code 0 on SIGTERM, and closes sockets so that they reconnect', async () => {
  const server = await startProcess();
  const {guardianSocket} = await createTestNetwork(server);
  const disconnectReason = new Promise(resolve =>
    guardianSocket.socket.once('disconnect', resolve),
  );

  expect(await server.stopServer()).toEqual({
    exitCode: 0,
    output: expect.stringContaining('Server stopped'),
  });
  expect(await disconnectReason).toBe('transport close');
  expect(await deployment.database.queryRows('select from presences')).toEqual(
    [],
  );
});

test('exits with the name of the setting that prevents a start', async () => {
  const {port} = await startProcess();
  const invalidSettings = {
    JWT_SECRET: '',
    PORT: String(port),
    DATABASE_URL: `${deployment.database.url}_missing`,
    DATA_ENCRYPTION_KEYS: Buffer.alloc(32, 9).toString('base64'),
  };

  for (const [name, value] of Object.entries(invalidSettings)) {
    await expect(startProcess({[name]: value})).rejects.toThrow(
      new RegExp(`code 1: .*${name}`),
    );
  }
});

/**
 * Returns the settings for a new login that owns a new database. Needs a
 * superuser.
 */
async function createDatabaseOwner(attributes) {
  const {queryRows} = deployment.database;
  const {name, url, dropDatabase} = await createTestDatabase({
    isMigrated: false,
  });
  const password = randomUUID();
  addCleanup(() =>
    dropDatabase().then(() => queryRows(`drop role if exists ${name}`)),
  );
  await queryRows(
    `create role ${name} login ${attributes} password '${password}'`,
  );
  await queryRows(`alter database ${name} owner to ${name}`);
  return {
    DATABASE_URL: Object.assign(new URL(url), {username: name, password}).href,
  };
}

test('runs, and can be dumped, as an owner with CREATEROLE who is no superuser', async () => {
  const settings = await createDatabaseOwner('createrole');

  await expectAlertDelivery(await startProcess(settings));
  expect(
    execFileSync('pg_dump', [settings.DATABASE_URL], {encoding: 'utf8'}),
  ).toMatch(/\tfall\tsent\t/);
});

test('prints the statements that an owner without CREATEROLE needs, and runs after them', async () => {
  const settings = await createDatabaseOwner('nocreaterole');
  const {message} = await startProcess(settings).catch(error => error);
  expect(message).toContain('GRANT vestline_app TO');

  await deployment.database.queryRows(message.split('run:')[1]);

  await expectAlertDelivery(await startProcess(settings));
});
