import type {Translation} from '../en';

export const location: Translation['location'] = {
  title: 'Position',
  sharingTitle: 'Partage de position',
  reason:
    'Montrez où vous êtes aux aidants de votre choix. Pour que cela marche aussi quand l’application n’est pas à l’écran, choisissez « Toujours » quand le téléphone le demande.',
  share: 'Partager ma position',
  lastFix: 'Mise à jour',
  noFix: 'Aucune',
  accuracy: 'Précision',
  accuracyValue: 'À {{accuracyM}} m près',
  viewers: 'Qui peut la voir',
  nobody: 'Personne',
  override: {
    title: 'Pendant une alerte',
    message:
      'Si vous tombez ou appelez à l’aide, tous vos aidants voient où vous êtes et lisent votre note d’urgence jusqu’à la fin de l’alerte, même sans partage de position.',
  },
  locating: 'Recherche de votre position…',
  found: 'Position trouvée, à {{accuracyM}} m près',
  unavailable: 'Position indisponible',
  mapLabel: 'Carte montrant où se trouve {{name}}',
  fixDetails: 'À {{accuracyM}} m près · {{time}}',
  copyCoordinates: 'Copier les coordonnées',
  coordinatesCopied: 'Coordonnées copiées',
};
