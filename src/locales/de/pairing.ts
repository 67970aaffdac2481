import type {Translation} from '../en';

export const pairing: Translation['pairing'] = {
  title: 'Weste koppeln',
  reason: {
    title: 'Verbinden Sie Ihre Weste',
    message:
      'Ihre Weste meldet einen Sturz über Bluetooth an dieses Handy. Das Handy fragt gleich, ob Vestline Bluetooth nutzen darf.',
  },
  denied: {
    title: 'Vestline braucht Bluetooth',
    message:
      'Sonst findet dieses Handy Ihre Weste nicht und erfährt von keinem Sturz. Erlauben Sie in den Einstellungen des Handys Bluetooth oder „Geräte in der Nähe“. Kommen Sie dann hierher zurück.',
  },
  searching: {
    title: 'Ihre Weste wird gesucht',
    message: 'Schalten Sie die Weste ein und halten Sie sie nah am Handy.',
  },
  found: {
    title: 'Wählen Sie Ihre Weste',
    message: 'Tippen Sie auf die Serien-Nr. Ihrer Weste.',
  },
  notFound: {
    title: 'Keine Weste gefunden',
    message: 'Prüfen Sie: Ist die Weste an, geladen und nah am Handy?',
  },
  scanFailed: {
    title: 'Die Suche hat nicht geklappt',
    message:
      'Schalten Sie Bluetooth aus und wieder ein. Suchen Sie dann noch einmal.',
  },
  searchAgain: 'Noch einmal suchen',
  pairFailed:
    'Die Weste hat sich nicht verbunden. Halten Sie sie nah am Handy und versuchen Sie es noch einmal.',
  paired: 'Ihre Weste ist gekoppelt',
  activate: 'Aktivieren',
  activateHint: 'Ziehen Sie die Weste an und aktivieren Sie sie.',
  activated: 'Ihre Weste ist aktiviert. Tragen Sie dieses Handy bei sich.',
};
