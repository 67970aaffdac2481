import type {Translation} from '../en';

export const errors: Translation['errors'] = {
  unreachable:
    'Vestline hat keine Verbindung. Prüfen Sie WLAN oder mobile Daten und versuchen Sie es noch einmal.',
  invalid_input: 'Eine Eingabe ist ungültig. Bitte prüfen Sie sie.',
  tls_required:
    'Die Verbindung ist nicht sicher. Melden Sie das Ihrem Vestline-Anbieter.',
  invalid_credentials:
    'E-Mail oder Passwort ist falsch. Bitte prüfen Sie beides.',
  unauthenticated: 'Bitte melden Sie sich neu an.',
  forbidden: 'Mit Ihrem Konto geht das nicht.',
  not_found: 'Das ist nicht mehr verfügbar.',
  code_not_found:
    'Diesen Code hat niemand. Fragen Sie die Person nach ihrem aktuellen Code.',
  conflict:
    'Inzwischen hat sich etwas geändert. Bitte sehen Sie noch einmal nach.',
  email_taken:
    'Zu dieser E-Mail gibt es schon ein Konto. Gehen Sie zurück und melden Sie sich an.',
  link_pending:
    'Sie haben diese Person schon gefragt. Warten Sie auf ihre Zusage.',
  link_active: 'Sie begleiten diese Person schon.',
  guardian_limit:
    'Mehr Helfer sind nicht möglich. Die Person mit Weste muss erst einen Helfer entfernen.',
  wearer_limit:
    'Mehr Personen kann ein Helfer nicht begleiten. Erst muss eine Begleitung enden.',
  body_too_large: 'Der Text ist zu lang zum Senden. Bitte kürzen Sie ihn.',
  rate_limited:
    'Es gab zu viele Versuche. Warten Sie etwas und versuchen Sie es dann noch einmal.',
  internal_error: 'Das hat nicht geklappt. Bitte versuchen Sie es noch einmal.',
  database_unavailable:
    'Der Dienst ist gerade nicht erreichbar. Versuchen Sie es gleich noch einmal.',
  email_unavailable:
    'Die E-Mail wurde nicht gesendet. Versuchen Sie es später noch einmal.',
};
