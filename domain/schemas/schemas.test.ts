import fc from 'fast-check';
import * as accountSchemas from './account';
import * as linkSchemas from './link';
import {normalizePhone} from './phone';
import * as ticketSchemas from './ticket';
import * as uploadSchemas from './upload';
import {validateInput} from './validation';

const signUpInput = {
  email: 'odile@example.org',
  password: 'correct horse',
  displayName: 'Odile',
  role: 'wearer',
  consent: true,
};
const fallInput = {
  id: '3f0c1b52-7a41-4a53-8d0e-6b1f2c9d7e10',
  type: 'fall',
  severity: 'critical',
  occurredAt: '2027-03-01T10:00:00.000Z',
};
const validateSignUp = fields =>
  validateInput(accountSchemas.signUpSchema, {...signUpInput, ...fields});
const validateFall = fields =>
  validateInput(uploadSchemas.eventInputSchema, {...fallInput, ...fields});

describe('input as people type it', () => {
  test.each([
    'KOIM4XP2',
    'koim 4xp2',
    ' K01M-4XP2\n',
    'KOIM\u20134XP2',
    'KOIM\u00a04XP2',
    '\u200eKOIM4XP2',
    'ＫＯＩＭ４ＸＰ２',
    'KOIM\u061c٤XP٢',
  ])('reads the wearer code %j', code => {
    expect(validateInput(linkSchemas.linkRequestSchema, {code}).value).toEqual({
      code: 'KOIM4XP2',
    });
  });

  test.each([
    ['email', ' Odile@Example.ORG ', 'odile@example.org'],
    ['email', 'jürgen@müller.de', 'jürgen@müller.de'],
    ['email', 'o’neil@example.org', "o'neil@example.org"],
    ['password', ' Ｐａss 8 ', ' Ｐａss 8 '],
    ['displayName', '  山田 花子 ', '山田 花子'],
    ['displayName', '😀'.repeat(60), '😀'.repeat(60)],
    ['displayName', 'علی\u200cرضا', 'علی\u200cرضا'],
    ['phone', '٠٠٣٣٦١٢٣٤٥٦٧٨', '+33612345678'],
    ['phone', '+33 6 12 34 56 78', '+33612345678'],
    ['phone', '0033 6.12.34.56.78', '+33612345678'],
    ['phone', '+33 (0)6 12 34 56 78', '+33612345678'],
    ['phone', '(+33) 612-345-678', '+33612345678'],
    ['phone', '\u202a+33\u00a0612345678\u202c', '+33612345678'],
    ['phone', '  ', null],
  ])('reads %s %j', (field, input, expectedValue) => {
    expect(validateSignUp({[field]: input}).value[field]).toBe(expectedValue);
  });

  test.each([
    ['email', 'odile@example', 'email_invalid'],
    ['email', 'a@example.org,b@example.org', 'email_invalid'],
    ['password', '1234567', 'password_too_short'],
    ['password', 'x'.repeat(129), 'too_long'],
    ['displayName', ' \n ', 'required'],
    ['displayName', 'a\0b', 'invalid_character'],
    ['displayName', 42, 'wrong_type'],
    ['phone', '06 12 34 56 78', 'phone_country_code'],
    ['phone', '+33 6', 'phone_invalid'],
    ['phone', '+33612345678 ext. 12', 'phone_invalid'],
    ['consent', false, 'consent_required'],
    ['consent', 'true', 'wrong_type'],
    ['timeZone', 'Europe/Nowhere', 'invalid_value'],
  ])('rejects %s %j', (field, input, expectedCode) => {
    expect(validateSignUp({[field]: input}).fields).toEqual({
      [field]: expectedCode,
    });
  });

  test.each([
    '019 385',
    '０１９３８５',
    '٠١٩٣٨٥',
    '۰۱۹۳۸۵',
    '०१९३८५',
    '๐๑๙๓๘๕',
  ])('reads the verification code %j', code => {
    expect(
      validateInput(accountSchemas.emailConfirmationSchema, {code}).value,
    ).toEqual({code: '019385'});
  });

  test.each(['\u200b', ' \u202e\ufe0f ', '\u3164', '\u2800', '\u0007'])(
    'reads invisible text as empty, case %#',
    text => {
      expect(validateSignUp({displayName: text}).fields).toEqual({
        displayName: 'required',
      });
      expect(
        validateInput(accountSchemas.userUpdateSchema, {emergencyNote: text})
          .value,
      ).toEqual({emergencyNote: null});
      expect(
        validateInput(ticketSchemas.ticketInputSchema, {
          subject: text,
          message: text,
        }).fields,
      ).toEqual({subject: 'required', message: 'required'});
    },
  );

  test('reads a national phone number with the region of the device', () => {
    expect(normalizePhone('06 12 34 56 78', 'FR')).toBe('+33612345678');
  });
});

test.each([
  ['displayName', 60, accountSchemas.signUpSchema],
  ['password', 128, accountSchemas.signUpSchema],
  ['emergencyNote', 500, accountSchemas.userUpdateSchema],
  ['subject', 120, ticketSchemas.ticketInputSchema],
  ['message', 2000, ticketSchemas.ticketInputSchema],
])('limits %s to %i characters', (field, maxLength, schema) => {
  const getErrorCode = length =>
    validateInput(schema, {[field]: 'é'.repeat(length)}).fields?.[field];
  expect([maxLength, maxLength + 1].map(getErrorCode)).toEqual([
    undefined,
    'too_long',
  ]);
});

test.each([
  ['events', 100, uploadSchemas.eventBatchSchema],
  ['fixes', 500, uploadSchemas.fixBatchSchema],
])('limits a batch of %s to %i items', (field, maxItemCount, schema) => {
  const getErrorCode = itemCount =>
    validateInput(schema, {[field]: Array(itemCount).fill({})}).fields[field];
  expect([maxItemCount, maxItemCount + 1].map(getErrorCode)).toEqual([
    undefined,
    'too_many_items',
  ]);
});

test('accepts null for the optional fields of a ticket', () => {
  const ticket = {
    subject: 'Strap',
    message: 'It slips.',
    vestSerial: null,
    platform: null,
    appVersion: null,
  };
  expect(validateInput(ticketSchemas.ticketInputSchema, ticket).value).toEqual(
    ticket,
  );
});

describe('events', () => {
  test('reads null in an optional field as absent', () => {
    const nullFields = {
      detail: null,
      position: null,
      dropHeightM: null,
      cancelledAt: null,
    };
    expect(validateFall(nullFields).value).toEqual(fallInput);
  });

  test('accepts a time offset without a colon', () => {
    const {value} = validateFall({occurredAt: '2027-03-01T11:00:00.000+0100'});
    expect(Date.parse(value.occurredAt)).toBe(Date.parse(fallInput.occurredAt));
  });

  test('names the coordinates of a fix at 0,0', () => {
    const fix = {
      id: fallInput.id,
      lat: 0,
      lng: 0,
      accuracyM: 5,
      recordedAt: fallInput.occurredAt,
    };
    expect(validateInput(uploadSchemas.fixSchema, fix).message).toBe(
      'lat,lng is out of range',
    );
  });

  test.each([{lat: 999, lng: 2}, {lat: 0, lng: 0}, {lat: '48'}, null])(
    'drops the position %j and keeps the fall',
    coordinates => {
      const position = coordinates && {
        ...coordinates,
        accuracyM: 5,
        recordedAt: fallInput.occurredAt,
      };
      expect(validateFall({position}).value).toEqual(fallInput);
    },
  );

  test.each(['2027-02-30T10:00:00Z', '2027-03-01T10:00:00', '1 March'])(
    'rejects the time %j',
    occurredAt => {
      expect(validateFall({occurredAt}).fields).toEqual({
        occurredAt: 'invalid_time',
      });
    },
  );
});

test('no JSON value in any field makes a schema throw', () => {
  const schemas = Object.values({
    ...accountSchemas,
    ...linkSchemas,
    ...ticketSchemas,
    ...uploadSchemas,
  }).filter(schema => schema.fields);
  const examples = [{toString: 1}, {constructor: 1}, [{valueOf: null}], null];
  fc.assert(
    fc.property(fc.jsonValue(), value => {
      for (const schema of schemas) {
        const fieldNames = Object.keys(schema.fields);
        const body = Object.fromEntries(fieldNames.map(name => [name, value]));
        expect(() => validateInput(schema, body)).not.toThrow();
        expect(() => validateInput(schema, value)).not.toThrow();
      }
    }),
    {seed: 1, numRuns: 60, examples: examples.map(example => [example])},
  );
});
