import type {Translation} from '../en';

export const guardianAlert: Translation['guardianAlert'] = {
  respond: 'Touchez pour répondre',
  otherAlerts_one: 'Et {{count}} autre alerte',
  otherAlerts_other: 'Et {{count}} autres alertes',
  testNotice: 'Ce n’est qu’un test. Personne n’a besoin d’aide.',
  harness: 'Chaque minute compte. Appelez le {{number}} maintenant.',
  harnessWithHeight:
    'Le gilet a mesuré une chute de {{height}} m. Chaque minute compte. Appelez le {{number}} maintenant.',
  noPosition: 'Elle s’affichera ici si son téléphone la trouve.',
  responders: 'Qui intervient',
  pastResponders: 'Qui a répondu',
  noResponse: 'Personne n’a encore répondu',
  acknowledge: 'Prendre en charge',
  acknowledgeCaption: 'Je lui apporte de l’aide',
  testCaption: 'J’ai bien reçu le test',
  acknowledged:
    'Vous avez pris l’alerte en charge. Terminez-la quand la personne est en sécurité.',
  openWearer: 'En savoir plus sur {{name}}',
  outcomes: {
    helped: 'Fin d’alerte : l’aide est arrivée',
    false_alarm: 'Tout va bien : c’était une fausse alerte',
    unknown: 'Cette alerte est terminée',
    test: 'Le test est terminé',
  },
  resolved: 'Terminée · {{time}}',
  resolvedBy: 'Terminée par {{name}} · {{time}}',
};
