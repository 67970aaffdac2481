import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {expect, test} from '@playwright/test';
import {dropDatabase, resolveDatabaseUrl} from '../../dev/database';

const START_TIMEOUT = {timeout: 60_000};

let environment, stopCallbacks;

async function listenOnFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  return server;
}

function runDevelopmentScript(overrides = {}) {
  const child = spawn('npm', ['run', 'dev'], {
    env: {...process.env, ...environment, ...overrides},
    detached: true,
  });
  const exit = once(child, 'close');
  let output = '';
  [child.stdout, child.stderr].forEach(stream =>
    stream.on('data', chunk => (output += chunk)),
  );

  async function stopScript() {
    if (child.exitCode === null && child.signalCode === null) {
      process.kill(-child.pid, 'SIGINT');
    }
    await exit;
  }

  stopCallbacks.push(stopScript);
  return {exit, stopScript, getOutput: () => output};
}

async function openPreview(page) {
  const script = runDevelopmentScript();
  await expect.poll(script.getOutput, START_TIMEOUT).toContain('Preview: ');
  await page.goto(/Preview: (\S+)/.exec(script.getOutput())[1]);
  return script;
}

test.describe.configure({mode: 'default'});
test.use({viewport: {width: 1500, height: 900}});

test.beforeEach(async () => {
  const servers = await Promise.all([listenOnFreePort(), listenOnFreePort()]);
  const [PORT, PREVIEW_PORT] = servers.map(server => server.address().port);
  servers.forEach(server => server.close());
  stopCallbacks = [];
  environment = {
    PORT,
    PREVIEW_PORT,
    DATABASE_URL: resolveDatabaseUrl(`vestline_test_${crypto.randomUUID()}`),
  };
});

test.afterEach(async () => {
  await Promise.all(stopCallbacks.map(stopScript => stopScript()));
  await dropDatabase(environment.DATABASE_URL);
});

test('npm run dev shows a fall reaching the seeded guardian, and a second run keeps it', async ({
  page,
}) => {
  test.slow();
  const wearer = page.getByTitle("Wearer's phone").contentFrame();
  const guardian = page.getByTitle("Guardian's phone").contentFrame();
  const firstRun = await openPreview(page);
  await expect(wearer.getByText('You are protected')).toBeVisible(
    START_TIMEOUT,
  );
  await expect(guardian.getByText('Odile Martin')).toBeVisible();

  await page.getByRole('button', {name: 'Simulate fall'}).click();
  await wearer.getByRole('button', {name: 'Send help now'}).click();
  await guardian.locator('#system').getByText('Odile Martin fell').click();
  await guardian.getByRole('button', {name: 'Acknowledge'}).click();
  await expect(page.getByRole('region', {name: 'Sent e-mail'})).toContainText(
    'claire@example.org',
  );

  await page.goto('about:blank');
  await firstRun.stopScript();
  await openPreview(page);
  await expect(wearer.locator('#app')).toContainText(
    'Help is on the way',
    START_TIMEOUT,
  );

  await page
    .getByRole('region', {name: "Wearer's phone"})
    .getByText('New install')
    .click();
  await expect(wearer.getByText('Create an account')).toBeVisible();
});

test('npm run dev gives the fix for a port in use', async () => {
  const server = await listenOnFreePort();
  const {port} = server.address();
  const script = runDevelopmentScript({PORT: port});
  expect(await script.exit).toEqual([1, null]);
  server.close();
  expect(script.getOutput()).toContain(`PORT=${port + 1} npm run dev`);
});

test('npm run dev gives the fix for an unreachable database', async () => {
  const script = runDevelopmentScript({
    DATABASE_URL: `postgres://127.0.0.1:${environment.PORT}/vestline_dev`,
  });
  expect(await script.exit).toEqual([1, null]);
  expect(script.getOutput()).toContain('Check that PostgreSQL is running');
});
