import {fileURLToPath} from 'node:url';
import {migrateDatabase} from './db/migrate';
import {createLogger} from './logger';
import {describeFailure} from './operator/describeFailure';
import {readServerSettings} from './operator/settings';
import {startServer} from './startServer';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('db/migrations', import.meta.url),
);

const logger = createLogger('info');

// Node's own report would print the error's message, which can hold personal
// data.
process.on('uncaughtException', error => {
  logger.fatal({error}, 'Uncaught exception');
  process.exit(1);
});

try {
  const settings = readServerSettings(process.env);
  await migrateDatabase(settings.databaseUrl, MIGRATIONS_DIRECTORY);
  const server = await startServer({...settings, logger});
  // Not `once`: under npm, a signal to the process group arrives twice.
  const stopSignal = new Promise(resolve =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );
  logger.info({host: settings.host, port: server.port}, 'Server listening');
  await stopSignal;
  await server.stopServer();
  logger.info('Server stopped');
  // A connection to an unresponsive mail server or phone can still be open.
  process.exit(0);
} catch (error) {
  console.error(describeFailure(error));
  process.exit(1);
}
