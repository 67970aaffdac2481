import {logError} from './logError';

test("logs an error's message and none of its properties", () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const error = Object.assign(new Error('timeout'), {
    config: {token: 'secret'},
  });
  logError('Upload failed', error);
  expect(consoleError.mock.calls).toEqual([['Upload failed: Error: timeout']]);
});
