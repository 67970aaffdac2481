import type {Translation} from '../en';

export const support: Translation['support'] = {
  title: 'Service',
  heading: 'Haben Sie Fragen?',
  introduction:
    'Lesen Sie die Antworten unten oder schreiben Sie uns. Rufen Sie im Notfall die {{number}} an.',
  contact: 'Uns schreiben',
  subject: 'Betreff',
  message: 'Nachricht',
  vestSerial: 'Serien-Nr. der Weste (freiwillig)',
  submit: 'Nachricht senden',
  sent: 'Ihre Nachricht ist gesendet',
  tickets: 'Ihre Nachrichten',
  noTickets: 'Hier erscheinen Ihre Nachrichten und unsere Antworten.',
  answer: 'Unsere Antwort',
  statuses: {open: 'Offen', answered: 'Beantwortet', closed: 'Erledigt'},
};
