import type {Translation} from '../en';

export const fields: Translation['fields'] = {
  displayName: 'Votre nom',
  email: 'E-mail',
  phone: 'Téléphone (facultatif)',
  phoneHint: 'Pour vous appeler pendant une alerte.',
  password: 'Mot de passe',
  currentPassword: 'Mot de passe actuel',
  newPassword: 'Nouveau mot de passe',
  passwordHint: 'Au moins {{minLength}} caractères.',
  verificationCode: 'Code',
  requestCode: 'Recevoir un code',
  requestNewCode: 'Recevoir un nouveau code',
  length: 'Caractères : {{length}} sur {{maxLength}}',
};
