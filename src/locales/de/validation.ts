import type {Translation} from '../en';

const invalid = 'Bitte prüfen Sie diese Eingabe.';

export const validation: Translation['validation'] = {
  required: 'Bitte füllen Sie das aus.',
  wrong_type: invalid,
  invalid_value: invalid,
  invalid_id: invalid,
  invalid_time: invalid,
  out_of_range: invalid,
  too_many_items: invalid,
  invalid_character:
    'Ein Zeichen lässt sich nicht speichern. Geben Sie den Text neu ein.',
  too_long: 'Der Text ist zu lang. Bitte kürzen Sie ihn.',
  email_invalid: 'Geben Sie die ganze E-Mail-Adresse ein, mit dem Zeichen @.',
  password_too_short: 'Dieses Passwort ist zu kurz.',
  password_incorrect: 'Das ist nicht Ihr aktuelles Passwort.',
  phone_invalid:
    'Geben Sie die ganze Rufnummer ein oder lassen Sie das Feld leer.',
  phone_country_code:
    'Geben Sie die Nummer mit der Vorwahl des Landes ein, etwa +49.',
  wearer_code_format:
    'Ein Code hat {{wearerCodeLength}} Buchstaben und Ziffern. Bitte prüfen Sie ihn.',
  verification_code_format:
    'Geben Sie die {{verificationCodeLength}} Ziffern des Codes ein.',
  verification_code_incorrect:
    'Der Code ist falsch oder abgelaufen. Prüfen Sie ihn oder fordern Sie einen neuen an.',
  consent_required:
    'Um Vestline zu nutzen, müssen Sie den Bedingungen zustimmen.',
};
