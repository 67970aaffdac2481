import type {Translation} from '../en';

export const wearerAlert: Translation['wearerAlert'] = {
  countdown: {
    titles: {
      fall: 'Chute détectée',
      sos: 'Appel à l’aide',
      test: 'Alerte de test',
    },
    recipients_one: 'Votre aidant sera alerté dans',
    recipients_other: 'Vos {{count}} aidants seront alertés dans',
    unknownRecipients: 'Vos aidants seront alertés dans',
    noGuardian: 'Sans aidant, personne ne sera alerté.',
    offline: 'Pas de connexion. L’alerte peut ne pas partir.',
    seconds_one: 'seconde',
    seconds_other: 'secondes',
    announcement_one: 'Encore {{count}} seconde pour annuler.',
    announcement_other: 'Encore {{count}} secondes pour annuler.',
  },
  cancel: {
    label: 'Je vais bien – annuler',
    question: 'Annuler l’alerte ?',
    explanation: 'Ne le faites que si vous n’avez pas besoin d’aide.',
    confirm: 'Oui, je vais bien',
  },
  stages: {
    countdown: {
      title: 'Envoi imminent',
      message: 'Vos aidants seront alertés dans un instant.',
    },
    sending: {
      title: 'Envoi de l’alerte',
      title_test: 'Envoi du test',
      message: 'Cela prend un instant.',
    },
    unconfirmed: {
      title: 'Alerte pas encore envoyée',
      message:
        'Il n’y a pas de connexion. Vestline continue d’essayer. Appelez ou envoyez un SMS maintenant.',
      message_test:
        'Il n’y a pas de connexion. Le test partira dès son retour.',
    },
    sent: {
      title: 'Alerte envoyée',
      title_test: 'Test envoyé',
      message: 'En attente de la réponse d’un aidant.',
    },
    noGuardian: {
      title: 'Personne n’a été alerté',
      message: 'Vous n’avez pas d’aidant. Appelez les secours maintenant.',
      message_test: 'Vous n’avez pas d’aidant à qui envoyer le test.',
    },
    unanswered: {
      title: 'Personne n’a encore répondu',
      message:
        'Vestline continue d’alerter vos aidants. Appelez les secours maintenant.',
      message_test: 'Demandez à vos aidants s’ils ont reçu le test.',
    },
    acknowledged: {
      title: 'L’aide arrive',
      title_test: 'Le test a réussi',
      message: 'Prise en charge par {{names}}',
    },
    cancelling: {
      title: 'Annulation en cours',
      message:
        'Tant qu’elle n’est pas confirmée, vos aidants peuvent encore être alertés.',
    },
    cancelled: {
      title: 'Alerte annulée',
      message: 'Personne n’a été alerté.',
    },
    resolving: {
      title: 'L’alerte se termine',
      title_test: 'Le test se termine',
      message:
        'Vos aidants seront prévenus dès que ce téléphone aura une connexion.',
    },
    resolved: {
      title: 'Alerte terminée',
      title_test: 'Test terminé',
      message: 'L’alerte est terminée pour vous et vos aidants.',
      message_test:
        'Vous pouvez en envoyer un autre à tout moment depuis « Mon réseau ».',
    },
  },
  guardians: 'Vos aidants',
  delivery: {
    sending: 'Envoi en cours',
    delivered: 'Alerte reçue',
    acknowledged: 'Prend en charge',
  },
  callGuardian: 'Appeler {{name}}',
  sms: {
    label: 'Envoyer un SMS',
    fall: "Vestline : {{name}} a fait une chute et demande de l'aide. Heure : {{time}}. Position : {{location}}",
    sos: "Vestline : {{name}} demande de l'aide. Heure : {{time}}. Position : {{location}}",
    test: 'Vestline : ceci est un simple test envoyé par {{name}}.',
    unknownName: 'la personne qui vous écrit',
    unknownLocation: 'indisponible',
    failed: 'Cet appareil ne peut pas envoyer de SMS. Appelez les secours.',
  },
};
