import {readFileSync} from 'node:fs';
import {makeExactValidator, type ExactValidator} from 'envalid';
import pg from 'pg';
import {KEY_LENGTH} from '../crypto/keyring';
import {isLoopbackHost} from '../http/address';

// Each message follows the setting's name, and never quotes a value that can
// hold a secret.

const MIN_SECRET_LENGTH = 32;

function assertSetting(condition: unknown, message: string): asserts condition {
  if (!condition) {
    throw new Error(message);
  }
}

function parseUrl(text: string, schemes: string[]): URL {
  assertSetting(
    URL.canParse(text) && schemes.some(scheme => text.startsWith(scheme)),
    `must be a URL that starts with ${schemes.join(' or ')}`,
  );
  return new URL(text);
}

export function createIntegerValidator(
  min: number,
  max: number,
): ExactValidator<number> {
  return makeExactValidator(text => {
    const value = Number(text);
    assertSetting(
      /^\d+$/.test(text) && value >= min && value <= max,
      `must be an integer from ${min} to ${max}, received ${text}`,
    );
    return value;
  });
}

export const validateSecret = makeExactValidator(text => {
  assertSetting(
    text.length >= MIN_SECRET_LENGTH,
    `must have at least ${MIN_SECRET_LENGTH} characters, received ${text.length}`,
  );
  return text;
});

export const validateKeys = makeExactValidator<Buffer[]>(text =>
  text.split(',').map((entry, index) => {
    const key = Buffer.from(entry, 'base64');
    assertSetting(
      key.length === KEY_LENGTH && /^[\w+/-]+=?$/.test(entry.trim()),
      `must be comma-separated base64 keys of ${KEY_LENGTH} bytes; entry ${index + 1} is not`,
    );
    return key;
  }),
);

export const validateFile = makeExactValidator<Buffer>(path => {
  try {
    return readFileSync(path);
  } catch (cause) {
    throw new Error(`must be a readable file (${String(cause)})`, {cause});
  }
});

export const validateDatabaseUrl = makeExactValidator(connectionString => {
  assertSetting(
    /^postgres(ql)?:\/\//.test(connectionString),
    'must be a URL that starts with postgres://',
  );
  // The driver's own view, which includes query parameters and PG* variables.
  const {host, ssl} = new pg.Client({connectionString});
  const {rejectUnauthorized = true} = Object(ssl) as {
    rejectUnauthorized?: boolean;
  };
  assertSetting(
    host.startsWith('/') || isLoopbackHost(host) || (ssl && rejectUnauthorized),
    'must use TLS for a host that is not on loopback: add sslmode=verify-full',
  );
  return connectionString;
});

export const validateSmtpUrl = makeExactValidator(text => {
  const url = parseUrl(text, ['smtp://', 'smtps://']);
  // nodemailer reads any transport option from the query, such as one that
  // disables TLS.
  const hasOnlySafeOptions = [...url.searchParams].every(
    ([name, value]) =>
      name === 'name' || (name === 'requireTLS' && value === 'true'),
  );
  assertSetting(
    isLoopbackHost(url.hostname) || hasOnlySafeOptions,
    'must use TLS for a host that is not on loopback: remove every query parameter but name',
  );
  return url;
});

export const validateRelayUrl = makeExactValidator(text => {
  const url = parseUrl(text, ['https://', 'http://']);
  assertSetting(
    url.protocol === 'https:' || isLoopbackHost(url.hostname),
    'must use TLS for a host that is not on loopback: use https://',
  );
  assertSetting(
    !url.username && !url.password,
    'must not contain a user name or password',
  );
  return url;
});

export const validateSender = makeExactValidator(text => {
  assertSetting(/\S@\S/.test(text), 'must contain an e-mail address');
  return text;
});
