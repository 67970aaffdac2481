import type {Translation} from '../en';

export const errors: Translation['errors'] = {
  unreachable:
    'Vestline n’a pas pu se connecter. Vérifiez le Wi-Fi ou les données mobiles, puis réessayez.',
  invalid_input:
    'Une information n’a pas été acceptée. Vérifiez-la et réessayez.',
  tls_required:
    'La connexion n’est pas sécurisée. Prévenez l’organisme qui vous fournit Vestline.',
  invalid_credentials:
    'L’e-mail ou le mot de passe est incorrect. Vérifiez les deux et réessayez.',
  unauthenticated: 'Veuillez vous reconnecter.',
  forbidden: 'Votre compte ne permet pas cette action.',
  not_found: 'Ceci n’est plus disponible.',
  code_not_found:
    'Personne n’a ce code. Demandez son code actuel à la personne équipée.',
  conflict: 'Quelque chose a changé entre-temps. Vérifiez avant de réessayer.',
  email_taken:
    'Cet e-mail a déjà un compte. Revenez en arrière pour vous connecter.',
  link_pending:
    'Vous avez déjà fait la demande à cette personne. Attendez son accord.',
  link_active: 'Vous suivez déjà cette personne.',
  guardian_limit:
    'Ce réseau est complet. La personne équipée doit d’abord retirer un aidant.',
  wearer_limit:
    'Pour suivre une personne de plus, l’aidant doit d’abord cesser d’en suivre une autre.',
  body_too_large:
    'Ce texte est trop long pour être envoyé. Veuillez le raccourcir.',
  rate_limited: 'Il y a eu trop d’essais. Patientez un peu, puis réessayez.',
  internal_error: 'Un problème est survenu. Veuillez réessayer.',
  database_unavailable:
    'Le service est indisponible pour le moment. Réessayez bientôt.',
  email_unavailable: 'L’e-mail n’a pas pu être envoyé. Réessayez plus tard.',
};
