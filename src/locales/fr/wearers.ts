import type {Translation} from '../en';

export const wearers: Translation['wearers'] = {
  okShare: '{{okCount}} sur {{totalCount}}',
  okCaption_one: 'est OK',
  okCaption_other: 'sont OK',
  alertCaption_one: 'Alerte',
  alertCaption_other: 'Alertes',
  toCheck: 'À vérifier',
  search: 'Chercher',
  clearSearch: 'Effacer la recherche',
  statuses: {
    ok: 'OK',
    alert: 'Alerte',
    offline: 'Hors ligne',
    vest_fault: 'Panne',
  },
  notArmed: 'Gilet désactivé',
  noVest: 'Pas de gilet',
  seen: 'contact {{age}}',
  neverSeen: 'Pas encore de contact',
  fell: 'chute {{age}}',
  askedForHelp: 'appel à l’aide {{age}}',
  empty: {
    title: 'Vous ne suivez encore personne',
    message:
      'Saisissez le code d’une personne équipée pour recevoir une alerte si elle tombe.',
  },
  noMatch: {
    title: 'Aucun résultat',
    message: 'Effacez la recherche ou le filtre pour voir tout le monde.',
  },
  detailTitle: 'Personne',
  lastSeen: 'Dernier contact {{age}}',
  call: 'L’appeler',
  location: {
    hidden: 'Position masquée par la personne',
    sharingOff: 'La position n’est pas partagée',
    noFix: 'Pas encore de position',
    explanation: 'Une alerte peut quand même vous montrer sa position.',
  },
  recentActivity: 'Activité récente',
  activityHidden:
    'Activité masquée par la personne. Vous ne voyez que ses alertes.',
  openHistory: 'Voir tout l’historique',
  leave: {
    label: 'Ne plus suivre',
    question: 'Ne plus suivre {{name}} ?',
    explanation:
      'Vous ne recevrez plus d’alerte si cette personne tombe. Pour la suivre de nouveau, il faudra son code et son accord.',
    confirm: 'Oui, ne plus suivre',
  },
  removed: {
    title: 'Vous ne suivez plus cette personne',
    message: 'Ses données et ses alertes ne sont plus partagées avec vous.',
  },
};
