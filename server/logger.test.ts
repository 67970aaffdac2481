import {DrizzleQueryError} from 'drizzle-orm';
import {createLogger} from './logger';

test("logs a failed query's text, code and stack, and none of its values", () => {
  const lines = [];
  const cause = Object.assign(new Error('invalid input: "secret"'), {
    code: '22P02',
    detail: 'Key (email)=(secret)',
  });
  const error = new DrizzleQueryError(
    'select $1',
    ['secret\n    at secret'],
    cause,
  );

  createLogger('error', {write: line => lines.push(line)}).error(
    {error},
    'Request failed',
  );

  expect(lines[0]).not.toContain('secret');
  expect(JSON.parse(lines[0]).error).toMatchObject({
    query: 'select $1',
    stack: expect.stringContaining('logger.test.ts'),
    cause: {code: '22P02'},
  });
});
