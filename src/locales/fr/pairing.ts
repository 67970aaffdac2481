import type {Translation} from '../en';

export const pairing: Translation['pairing'] = {
  title: 'Associer le gilet',
  reason: {
    title: 'Connectez votre gilet',
    message:
      'Votre gilet signale une chute à ce téléphone par Bluetooth. Le téléphone va vous demander si Vestline peut l’utiliser.',
  },
  denied: {
    title: 'Vestline a besoin du Bluetooth',
    message:
      'Sans lui, ce téléphone ne trouve pas votre gilet et ne sait rien d’une chute. Dans les réglages du téléphone, autorisez le Bluetooth ou « Appareils à proximité », puis revenez ici.',
  },
  searching: {
    title: 'Recherche de votre gilet',
    message: 'Allumez le gilet et gardez-le près de ce téléphone.',
  },
  found: {
    title: 'Choisissez votre gilet',
    message: 'Touchez le numéro de série de votre gilet.',
  },
  notFound: {
    title: 'Aucun gilet trouvé',
    message:
      'Vérifiez que le gilet est allumé, chargé et près de ce téléphone.',
  },
  scanFailed: {
    title: 'La recherche a échoué',
    message: 'Éteignez le Bluetooth, rallumez-le, puis réessayez.',
  },
  searchAgain: 'Chercher de nouveau',
  pairFailed:
    'Le gilet ne s’est pas connecté. Gardez-le tout près et réessayez.',
  paired: 'Votre gilet est associé',
  activate: 'Activer',
  activateHint: 'Enfilez le gilet, puis activez-le.',
  activated: 'Votre gilet est activé. Gardez ce téléphone sur vous.',
};
