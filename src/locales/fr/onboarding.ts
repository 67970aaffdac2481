import type {Translation} from '../en';

export const onboarding: Translation['onboarding'] = {
  tagline: 'L’aide sait où vous trouver',
  signIn: 'Se connecter',
  openSignUp: 'Créer un compte',
  forgotPassword: 'Mot de passe oublié ?',
  signedOut: {
    requested: {
      title: 'Votre compte est déconnecté',
      message:
        'Ce téléphone n’envoie et ne reçoit aucune alerte tant que vous ne vous connectez pas.',
    },
    expired: {
      title: 'Votre compte a été déconnecté',
      message:
        'Votre connexion a expiré, ou votre mot de passe ou votre compte a été modifié sur un autre téléphone. Connectez-vous pour rétablir la protection.',
    },
    deleted: {
      title: 'Votre compte a été supprimé',
      message: 'Vos données ont été effacées du service et de ce téléphone.',
    },
  },
  signUp: {
    title: 'Nouveau compte',
    role: 'Comment allez-vous utiliser Vestline ?',
    roleHint:
      'Ce choix est définitif. Pour en changer, il faut un nouveau compte.',
    roleRequired: 'Choisissez personne équipée ou aidant.',
    readTerms: 'Lire les conditions',
    consent: 'J’accepte les conditions sur la vie privée et la position',
    submit: 'Créer mon compte',
  },
  roles: {
    wearer: {
      label: 'Personne équipée',
      description: 'Je porte un gilet airbag.',
    },
    guardian: {
      label: 'Aidant',
      description: 'Je veille sur une personne équipée.',
    },
  },
  reset: {
    title: 'Nouveau mot de passe',
    introduction: 'Saisissez l’e-mail de votre compte pour recevoir un code.',
    email: {
      title: 'Consultez vos e-mails',
      message:
        'Si {{email}} a un compte, un code est en route. Regardez aussi dans le courrier indésirable.',
    },
    operator: {
      title: 'Demandez un code à votre organisme',
      message:
        'Ce service n’envoie pas d’e-mail. L’organisme qui vous fournit Vestline peut vous donner un code pour {{email}}.',
    },
    submit: 'Enregistrer et se connecter',
  },
};
