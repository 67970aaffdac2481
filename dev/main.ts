import {isIPv6} from 'node:net';
import {cleanEnv, host, port} from 'envalid';
import {createServer, mergeConfig} from 'vite';
import {describeFailure} from '../server/operator/describeFailure';
import {OperatorError} from '../server/operator/operatorError';
import {prepareDatabase, resolveDatabaseUrl} from './database';
import {startDevelopmentServer} from './developmentServer';
import {createMailboxPlugin} from './preview/mailboxPlugin';
import {createViteConfig} from './preview/viteConfig';
import {seedDatabase} from './seed/seedDatabase';
import {createMailbox} from './standIns/mailbox';

const settings = cleanEnv(process.env, {
  HOST: host({default: '127.0.0.1'}),
  PORT: port({default: 4000}),
  PREVIEW_PORT: port({default: 5173}),
});

function explainPortError(
  name: 'PORT' | 'PREVIEW_PORT',
  error: unknown,
): never {
  // Node's message has "address already in use", and Vite's "is already in use".
  throw String(error).includes('already in use')
    ? new OperatorError(
        `Port ${settings[name]} is in use. Stop the program that uses it, or run: ${name}=${settings[name] + 1} npm run dev`,
      )
    : error;
}

async function startDevelopment(): Promise<void> {
  const {HOST, PORT, PREVIEW_PORT} = settings;
  const databaseUrl = resolveDatabaseUrl();
  const mailbox = createMailbox();
  await prepareDatabase(databaseUrl);
  const server = await startDevelopmentServer({
    databaseUrl,
    host: HOST,
    port: PORT,
    mailbox,
  }).catch((error: unknown) => explainPortError('PORT', error));
  const serverUrl = `http://${isIPv6(HOST) ? `[${HOST}]` : HOST}:${server.port}`;
  await seedDatabase({serverUrl, databaseUrl, mailbox});

  const preview = await createServer(
    mergeConfig(createViteConfig(serverUrl), {
      plugins: [createMailboxPlugin(mailbox)],
      // Another port would be another origin, without the phones' stored data.
      server: {host: HOST, port: PREVIEW_PORT, strictPort: true},
    }),
  );
  await preview
    .listen()
    .catch((error: unknown) => explainPortError('PREVIEW_PORT', error));
  const {local = [], network = []} = preview.resolvedUrls ?? {};
  console.log(`Server: ${serverUrl}\nPreview: ${[...local, ...network][0]}`);
}

startDevelopment().catch((error: unknown) => {
  console.error(describeFailure(error));
  process.exit(1);
});
