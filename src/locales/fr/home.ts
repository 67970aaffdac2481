import type {Translation} from '../en';

export const home: Translation['home'] = {
  title: 'Accueil',
  needHelp: 'J’ai besoin d’aide',
  shared: 'Partagée',
  notShared: 'Non partagée',
  locationDenied: 'Non autorisée',
  guardians: 'Aidants',
  guardianCount_one: '{{count}} actif',
  guardianCount_other: '{{count}} actifs',
  requestCount_one: '{{count}} demande en attente',
  requestCount_other: '{{count}} demandes en attente',
  latestEvent: 'Dernier événement',
  eventSummary: '{{event}}, {{time}}',
  none: 'Aucun',
  openAlert: {
    fall: 'Votre alerte chute est en cours',
    sos: 'Votre appel à l’aide est en cours',
    test: 'Une alerte de test est en cours',
  },
};
