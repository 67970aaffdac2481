import {
  pino,
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
} from 'pino';

/**
 * Properties of Node, pg, Drizzle and nodemailer errors that hold no user data.
 */
const LOGGED_ERROR_PROPERTIES = [
  'code',
  'syscall',
  'query',
  'table',
  'constraint',
  'routine',
  'responseCode',
];

/**
 * Omits `message`: Drizzle puts the query's parameters there, PostgreSQL the
 * rejected value, and an SMTP server the recipient's address.
 */
function serializeError(error: unknown): object {
  const {
    message = '',
    stack = '',
    cause,
    constructor,
    ...properties
  } = Object(error) as Partial<Error>;
  const messageIndex = stack.indexOf(message);
  return {
    type: constructor.name,
    ...Object.fromEntries(
      Object.entries(properties).filter(([name]) =>
        LOGGED_ERROR_PROPERTIES.includes(name),
      ),
    ),
    stack:
      messageIndex < 0 ? undefined : stack.slice(messageIndex + message.length),
    cause: cause ? serializeError(cause) : undefined,
  };
}

/** Writes one JSON object per line, to standard output by default. */
export function createLogger(
  level: LevelWithSilent,
  destination?: DestinationStream,
): Logger {
  return pino({level, serializers: {error: serializeError}}, destination);
}
