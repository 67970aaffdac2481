import type {Translation} from '../en';

const invalid = 'Vérifiez ce que vous avez saisi ici.';

export const validation: Translation['validation'] = {
  required: 'Veuillez remplir ce champ.',
  wrong_type: invalid,
  invalid_value: invalid,
  invalid_id: invalid,
  invalid_time: invalid,
  out_of_range: invalid,
  too_many_items: invalid,
  invalid_character:
    'Un caractère ne peut pas être enregistré. Saisissez le texte de nouveau.',
  too_long: 'Ce texte est trop long. Veuillez le raccourcir.',
  email_invalid: 'Saisissez l’adresse e-mail en entier, avec le signe @.',
  password_too_short: 'Ce mot de passe est trop court.',
  password_incorrect: 'Ce n’est pas votre mot de passe actuel.',
  phone_invalid: 'Saisissez un numéro complet ou laissez ce champ vide.',
  phone_country_code:
    'Saisissez le numéro avec l’indicatif du pays, comme +33.',
  wearer_code_format:
    'Un code a {{wearerCodeLength}} lettres et chiffres. Vérifiez-le et réessayez.',
  verification_code_format:
    'Saisissez les {{verificationCodeLength}} chiffres du code.',
  verification_code_incorrect:
    'Ce code est incorrect ou a expiré. Vérifiez-le ou demandez-en un autre.',
  consent_required:
    'Pour utiliser Vestline, vous devez accepter les conditions.',
};
