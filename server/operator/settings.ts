import {createSecureContext} from 'node:tls';
import {cleanEnv, EnvMissingError, str, type CleanedEnv} from 'envalid';
import {systemClock} from '../../domain/clock';
import type {ContextOptions} from '../context';
import type {Transport} from '../http/transport';
import {
  createEmailChannel,
  createSmtpTransport,
} from '../notifications/emailChannel';
import {createRelayChannel} from '../notifications/relayChannel';
import type {ListenOptions} from '../startServer';
import {OperatorError} from './operatorError';
import {
  createIntegerValidator,
  validateDatabaseUrl,
  validateFile,
  validateKeys,
  validateRelayUrl,
  validateSecret,
  validateSender,
  validateSmtpUrl,
} from './settingValidators';

const OPTIONAL = {default: undefined};

const CONTEXT_SETTINGS = {
  DATABASE_URL: validateDatabaseUrl(),
  DATA_ENCRYPTION_KEYS: validateKeys(),
  SMTP_URL: validateSmtpUrl(OPTIONAL),
  MAIL_FROM: validateSender(OPTIONAL),
  PUSH_RELAY_URL: validateRelayUrl(OPTIONAL),
  PUSH_RELAY_SECRET: str(OPTIONAL),
};

const SERVER_SETTINGS = {
  ...CONTEXT_SETTINGS,
  JWT_SECRET: validateSecret(),
  HOST: str(OPTIONAL),
  PORT: createIntegerValidator(0, 65_535)({default: 8443}),
  TLS_CERT_FILE: validateFile(OPTIONAL),
  TLS_KEY_FILE: validateFile(OPTIONAL),
  TRUST_PROXY: createIntegerValidator(1, 10)(OPTIONAL),
};

type ContextSettings = Omit<ContextOptions, 'logger'>;

/** Reports every invalid setting at once. An empty variable counts as unset. */
function parseEnvironment<Specs>(
  environment: NodeJS.ProcessEnv,
  specs: Specs,
): CleanedEnv<Specs> {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  return cleanEnv(variables, specs, {
    reporter: ({errors}) => {
      const lines = Object.entries<Error | undefined>(errors).map(
        ([name, error]) =>
          `${name} ${error instanceof EnvMissingError ? 'is required' : error?.message}`,
      );
      if (lines.length > 0) {
        throw new OperatorError(lines.join('\n'));
      }
    },
  });
}

function throwMissing(name: string, dependentName: string): never {
  throw new OperatorError(`${name} is required when ${dependentName} is set`);
}

function toContextSettings(
  settings: CleanedEnv<typeof CONTEXT_SETTINGS>,
): ContextSettings {
  const {SMTP_URL, MAIL_FROM, PUSH_RELAY_URL, PUSH_RELAY_SECRET} = settings;
  return {
    databaseUrl: settings.DATABASE_URL,
    encryptionKeys: settings.DATA_ENCRYPTION_KEYS,
    clock: systemClock,
    channels: {
      email:
        SMTP_URL &&
        createEmailChannel(
          createSmtpTransport(
            SMTP_URL,
            MAIL_FROM ?? throwMissing('MAIL_FROM', 'SMTP_URL'),
          ),
        ),
      relay:
        PUSH_RELAY_URL &&
        createRelayChannel(
          PUSH_RELAY_URL,
          PUSH_RELAY_SECRET ??
            throwMissing('PUSH_RELAY_SECRET', 'PUSH_RELAY_URL'),
          systemClock,
        ),
    },
  };
}

function toTransport({
  TLS_CERT_FILE,
  TLS_KEY_FILE,
  TRUST_PROXY,
}: CleanedEnv<typeof SERVER_SETTINGS>): Transport {
  if (!TLS_CERT_FILE && !TLS_KEY_FILE) {
    if (!TRUST_PROXY) {
      throw new OperatorError(
        'TLS_CERT_FILE and TLS_KEY_FILE are required, or TRUST_PROXY behind a proxy that terminates TLS',
      );
    }
    return {trustedProxyCount: TRUST_PROXY};
  }
  const tls = {
    cert: TLS_CERT_FILE ?? throwMissing('TLS_CERT_FILE', 'TLS_KEY_FILE'),
    key: TLS_KEY_FILE ?? throwMissing('TLS_KEY_FILE', 'TLS_CERT_FILE'),
  };
  try {
    createSecureContext(tls);
  } catch (error) {
    throw new OperatorError(
      `TLS_CERT_FILE and TLS_KEY_FILE must hold a PEM certificate and its key (${String(error)})`,
    );
  }
  return {tls, trustedProxyCount: TRUST_PROXY};
}

export function readAdminSettings(
  environment: NodeJS.ProcessEnv,
): ContextSettings {
  return toContextSettings(parseEnvironment(environment, CONTEXT_SETTINGS));
}

export function readServerSettings(
  environment: NodeJS.ProcessEnv,
): ContextSettings & ListenOptions {
  const settings = parseEnvironment(environment, SERVER_SETTINGS);
  const transport = toTransport(settings);
  return {
    ...toContextSettings(settings),
    jwtSecret: settings.JWT_SECRET,
    // A client that reaches the plain port can forge the proxy's headers.
    host:
      settings.HOST ?? (transport.trustedProxyCount ? '127.0.0.1' : '0.0.0.0'),
    port: settings.PORT,
    transport,
  };
}
