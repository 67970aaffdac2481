import type {Translation} from '../en';

export const home: Translation['home'] = {
  title: 'Startseite',
  needHelp: 'Ich brauche Hilfe',
  shared: 'Geteilt',
  notShared: 'Nicht geteilt',
  locationDenied: 'Nicht erlaubt',
  guardians: 'Helfer',
  guardianCount_one: '{{count}} aktiv',
  guardianCount_other: '{{count}} aktiv',
  requestCount_one: '{{count}} Anfrage wartet',
  requestCount_other: '{{count}} Anfragen warten',
  latestEvent: 'Letzte Meldung',
  eventSummary: '{{event}}, {{time}}',
  none: 'Noch keine',
  openAlert: {
    fall: 'Ihr Sturzalarm läuft',
    sos: 'Ihr Hilferuf läuft',
    test: 'Ein Testalarm läuft',
  },
};
