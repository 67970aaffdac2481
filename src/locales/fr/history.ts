import type {Translation} from '../en';

export const history: Translation['history'] = {
  title: 'Historique',
  typeFilter: 'Afficher',
  allTypes: 'Tous les événements',
  allWearers: 'Toutes les personnes',
  showOlder: 'Voir les plus anciens',
  events: {
    fall: 'Chute',
    sos: 'Appel à l’aide',
    test: 'Alerte de test',
    low_battery: 'Batterie faible',
    fault: 'Panne du gilet',
    cartridge: 'Cartouche prête',
    disconnected: 'Gilet hors ligne',
    armed: 'Gilet activé',
    disarmed: 'Gilet désactivé',
  },
  severities: {warning: 'Attention', critical: 'Urgent'},
  alertStates: {
    countdown: 'Compte à rebours',
    cancelled: 'Alerte annulée',
    sent: 'En attente de réponse',
    acknowledged: 'Prise en charge',
    resolved: 'Alerte terminée',
  },
  empty: {
    title: 'Aucun événement',
    message:
      'Les chutes, les pannes et les autres événements du gilet s’afficheront ici.',
  },
  noMatch: {
    title: 'Aucun résultat',
    message: 'Changez le filtre pour voir d’autres événements.',
  },
};
