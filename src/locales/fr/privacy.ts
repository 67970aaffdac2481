import type {Translation} from '../en';

export const privacy: Translation['privacy'] = {
  title: 'Vie privée',
  heading: 'Qui voit quoi',
  subtitle: 'Voici ce que chaque aidant voit en ce moment.',
  empty: 'Vous n’avez pas d’aidant : personne ne voit rien',
  basics: 'Voit votre nom, votre numéro, l’état du gilet et vos alertes',
  location: {
    visible: 'Voit où vous êtes',
    hidden: 'Ne voit pas où vous êtes',
  },
  alertLocations: {
    visible: 'Voit le lieu de vos alertes passées',
    hidden: 'Ne voit pas le lieu de vos alertes passées',
  },
  activity: {
    visible: 'Voit votre activité, y compris les alertes annulées',
    hidden: 'Ne voit ni votre activité ni les alertes annulées',
  },
  emergencyNote: {
    visible: 'Voit votre note d’urgence, car une alerte est en cours',
    hidden: 'Ne voit pas votre note d’urgence',
  },
  changePermissions: 'Modifier ce que voit un aidant',
};
