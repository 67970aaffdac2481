import type {Translation} from '../en';

export const alert: Translation['alert'] = {
  titles: {
    fall: 'Sturzalarm',
    sos: 'Hilferuf',
    test: 'Testalarm',
    unknown: 'Alarm',
  },
  open: 'Alarm öffnen',
  unavailable: 'Dieser Alarm ist nicht mehr verfügbar',
  stopSound: 'Ton stoppen',
  callEmergency: '{{number}} anrufen',
  callFailed:
    'Dieses Gerät konnte nicht anrufen. Wählen Sie {{phone}} auf einem Telefon.',
  endTest: 'Test beenden',
  keepOpen: 'Alarm offen lassen',
  resolve: {
    label: 'Alarm beenden',
    question: 'Wie ging es aus?',
    explanation:
      'Der Alarm endet für alle. Standort und Notfallnotiz werden verborgen. Tun Sie das nur, wenn keine Hilfe mehr nötig ist.',
    helped: 'Hilfe ist da',
    false_alarm: 'Es war ein Fehlalarm',
  },
};
