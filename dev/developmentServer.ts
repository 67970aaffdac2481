import {systemClock} from '../domain/clock';
import {createLogger} from '../server/logger';
import {createEmailChannel} from '../server/notifications/emailChannel';
import {startServer} from '../server/startServer';
import type {Mailbox} from './standIns/mailbox';

// Public constants. The production server has no default secret.
const JWT_SECRET = 'development-only-secret-0123456789';
const ENCRYPTION_KEY = Buffer.from('development-only-key-0123456789a');

interface DevelopmentServerOptions {
  databaseUrl: string;
  host: string;
  port: number;
  mailbox: Mailbox;
}

export function startDevelopmentServer({
  mailbox,
  ...options
}: DevelopmentServerOptions): ReturnType<typeof startServer> {
  return startServer({
    ...options,
    jwtSecret: JWT_SECRET,
    encryptionKeys: [ENCRYPTION_KEY],
    clock: systemClock,
    logger: createLogger('warn'),
    channels: {email: createEmailChannel(mailbox)},
    transport: {allowsPlainHttp: true},
  });
}
