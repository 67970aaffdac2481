import {createSmtpTransport} from './emailChannel';

// Creating a transport opens no connection.
test.each([
  ['smtp://mail.invalid:587', {requireTLS: true, ignoreTLS: false}],
  ['smtps://mail.invalid', {secure: true}],
  ['smtp://localhost:25', {requireTLS: false}],
])('connects to %s with %j', (url, expectedOptions) => {
  expect(
    createSmtpTransport(new URL(url), 'alerts@example.org').options,
  ).toMatchObject(expectedOptions);
});
