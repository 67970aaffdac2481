import {readServerSettings} from './settings';

// Reading settings opens no connection.
const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://vestline@127.0.0.1/vestline',
  JWT_SECRET: 'x'.repeat(32),
  DATA_ENCRYPTION_KEYS: Buffer.alloc(32).toString('base64'),
  TRUST_PROXY: '1',
};

test.each([
  ...Object.keys(VALID_ENVIRONMENT).map(name => [name, '']),
  ['DATABASE_URL', 'secret'],
  ['DATABASE_URL', 'postgres://user:secret@db.invalid/vestline'],
  [
    'DATABASE_URL',
    'postgres://user:secret@db.invalid/vestline?sslmode=no-verify',
  ],
  ['DATABASE_URL', 'postgres://user:secret@127.0.0.1/vestline?host=db.invalid'],
  ['JWT_SECRET', 'secret'],
  ['DATA_ENCRYPTION_KEYS', `${VALID_ENVIRONMENT.DATA_ENCRYPTION_KEYS},secret`],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0'],
  ['PORT', '70000'],
  ['TLS_CERT_FILE', 'missing.pem'],
  ['TLS_KEY_FILE', __filename],
  ['SMTP_URL', 'smtp://user:secret@mail.invalid?ignoreTLS=true'],
  ['PUSH_RELAY_URL', 'http://relay.invalid/secret'],
  ['PUSH_RELAY_URL', 'http://127.0.0.1.invalid/'],
])('names %s when it is %j, and quotes no secret', (name, value) => {
  const readSettings = () =>
    readServerSettings({
      ...VALID_ENVIRONMENT,
      MAIL_FROM: 'alerts@example.org',
      PUSH_RELAY_SECRET: 'x'.repeat(32),
      [name]: value,
    });

  expect(readSettings).toThrow(name);
  expect(readSettings).not.toThrow('secret');
});

test.each([
  ['MAIL_FROM', {SMTP_URL: 'smtps://mail.invalid'}],
  ['PUSH_RELAY_SECRET', {PUSH_RELAY_URL: 'https://relay.invalid'}],
])('requires %s with %j', (name, environment) => {
  expect(() =>
    readServerSettings({...VALID_ENVIRONMENT, ...environment}),
  ).toThrow(`${name} is required`);
});

test.each([
  'postgres://db.invalid/vestline?sslmode=verify-full',
  'postgresql://[::1]/vestline',
  'postgres://vestline@/vestline?host=/run/postgresql',
])('accepts DATABASE_URL %s', databaseUrl => {
  expect(
    readServerSettings({...VALID_ENVIRONMENT, DATABASE_URL: databaseUrl}),
  ).toMatchObject({databaseUrl});
});

test('listens on loopback by default behind a proxy, and allows no plain HTTP', () => {
  const {host, transport} = readServerSettings(VALID_ENVIRONMENT);

  expect({host, transport}).toEqual({
    host: '127.0.0.1',
    transport: {trustedProxyCount: 1},
  });
});
