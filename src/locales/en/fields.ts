export const fields = {
  displayName: 'Your name',
  email: 'E-mail',
  phone: 'Phone number (optional)',
  phoneHint: 'So that you can be called during an alert.',
  password: 'Password',
  currentPassword: 'Current password',
  newPassword: 'New password',
  passwordHint: 'At least {{minLength}} characters.',
  verificationCode: 'Code',
  requestCode: 'Send me a code',
  requestNewCode: 'Get a new code',
  length: '{{length}} of {{maxLength}} characters',
};
