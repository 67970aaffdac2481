import type {Translation} from '../en';

export const network: Translation['network'] = {
  title: 'Mon réseau',
  code: 'Votre code',
  copy: 'Copier',
  copied: 'Code copié',
  share: 'Partager',
  invitation:
    'Voulez-vous faire partie de mes aidants sur Vestline ? Vous recevrez une alerte si je tombe. Créez un compte aidant dans l’application et saisissez mon code : {{code}}',
  regenerate: {
    label: 'Changer de code',
    question: 'Créer un nouveau code ?',
    explanation: 'Votre code actuel ne marchera plus. Vous gardez vos aidants.',
    confirm: 'Oui, changer de code',
    done: 'Vous avez un nouveau code',
  },
  requests: 'À vous de répondre',
  approve: 'Accepter',
  decline: 'Refuser',
  guardians: 'Aidants ({{activeCount}} sur {{maxCount}})',
  canSeeLocation: 'Voit ma position',
  canSeeActivity: 'Voit mon activité',
  reachability: {
    app: 'Alertes actives',
    email: 'E-mail seulement',
    none: 'Injoignable',
  },
  reachabilityAdvice:
    'Son téléphone ne sonnerait pas en ce moment. Demandez-lui d’ouvrir Vestline.',
  empty: {
    title: 'Pas encore d’aidant',
    message:
      'Donnez votre code à une personne de confiance. Elle le saisit dans Vestline, puis vous acceptez sa demande ici.',
  },
  limit: {
    title: 'Vous avez atteint la limite de {{maxCount}} aidants',
    message: 'Pour accepter quelqu’un d’autre, retirez d’abord un aidant.',
  },
  sharingOff: {
    title: 'Votre position n’est pas partagée',
    message: 'Sans partage, vos aidants ne la voient que pendant une alerte.',
    open: 'Ouvrir le partage de position',
  },
  remove: {
    label: 'Retirer cet aidant',
    question: 'Retirer {{name}} ?',
    explanation:
      'Cette personne ne sera plus alertée si vous tombez et ne verra plus rien sur vous.',
    confirm: 'Oui, retirer',
  },
  test: {
    introduction: 'Voyez qui recevrait une alerte en ce moment.',
    label: 'Envoyer une alerte de test',
    question: 'Envoyer un test maintenant ?',
    explanation:
      'Les téléphones de vos aidants vont sonner. Ils indiqueront que ce n’est qu’un test.',
    confirm: 'Oui, envoyer le test',
  },
};
