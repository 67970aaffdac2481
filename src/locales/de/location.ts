import type {Translation} from '../en';

export const location: Translation['location'] = {
  title: 'Standort',
  sharingTitle: 'Standort teilen',
  reason:
    'Zeigen Sie Helfern Ihrer Wahl, wo Sie sind. Wenn Ihr Handy fragt, erlauben Sie den Standort immer. Dann klappt es auch, wenn die App nicht zu sehen ist.',
  share: 'Meinen Standort teilen',
  lastFix: 'Letzter Stand',
  noFix: 'Noch keiner',
  accuracy: 'Genauigkeit',
  accuracyValue: 'Auf {{accuracyM}} m genau',
  viewers: 'Wer ihn sieht',
  nobody: 'Niemand',
  override: {
    title: 'Bei einem Alarm',
    message:
      'Wenn Sie stürzen oder um Hilfe rufen, sehen alle Ihre Helfer Ihren Standort und Ihre Notfallnotiz, bis der Alarm beendet ist. Das gilt auch, wenn Sie den Standort sonst nicht teilen.',
  },
  locating: 'Standort wird gesucht…',
  found: 'Standort auf {{accuracyM}} m genau',
  unavailable: 'Standort nicht verfügbar',
  mapLabel: 'Karte mit dem Standort von {{name}}',
  fixDetails: 'Auf {{accuracyM}} m genau · {{time}}',
  copyCoordinates: 'Koordinaten kopieren',
  coordinatesCopied: 'Koordinaten kopiert',
};
