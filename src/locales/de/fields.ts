import type {Translation} from '../en';

export const fields: Translation['fields'] = {
  displayName: 'Ihr Name',
  email: 'E-Mail',
  phone: 'Rufnummer (freiwillig)',
  phoneHint: 'Damit man Sie bei einem Alarm anrufen kann.',
  password: 'Passwort',
  currentPassword: 'Aktuelles Passwort',
  newPassword: 'Neues Passwort',
  passwordHint: 'Mindestens {{minLength}} Zeichen.',
  verificationCode: 'Code',
  requestCode: 'Code anfordern',
  requestNewCode: 'Neuen Code anfordern',
  length: '{{length}} von {{maxLength}} Zeichen',
};
