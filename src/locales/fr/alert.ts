import type {Translation} from '../en';

export const alert: Translation['alert'] = {
  titles: {
    fall: 'Alerte chute',
    sos: 'Appel à l’aide',
    test: 'Alerte de test',
    unknown: 'Alerte',
  },
  open: 'Ouvrir l’alerte',
  unavailable: 'Cette alerte n’est plus disponible',
  stopSound: 'Couper le son',
  callEmergency: 'Appeler le {{number}}',
  callFailed:
    'Cet appareil n’a pas pu appeler. Composez le {{phone}} sur un téléphone.',
  endTest: 'Terminer le test',
  keepOpen: 'Garder l’alerte',
  resolve: {
    label: 'Terminer l’alerte',
    question: 'Comment cela s’est-il terminé ?',
    explanation:
      'L’alerte prend fin pour tout le monde. La position et la note d’urgence sont masquées. Ne le faites que si plus aucune aide n’est nécessaire.',
    helped: 'L’aide est arrivée',
    false_alarm: 'C’était une fausse alerte',
  },
};
