import type {Translation} from '../en';

export const guardianAlert: Translation['guardianAlert'] = {
  respond: 'Zum Antworten tippen',
  otherAlerts_one: 'Und {{count}} weiterer Alarm',
  otherAlerts_other: 'Und {{count}} weitere Alarme',
  testNotice: 'Dies ist nur ein Test. Niemand braucht Hilfe.',
  harness: 'Jede Minute zählt. Rufen Sie jetzt die {{number}} an.',
  harnessWithHeight:
    'Die Weste hat {{height}} m Fallhöhe gemessen. Jede Minute zählt. Rufen Sie jetzt die {{number}} an.',
  noPosition: 'Er erscheint hier, wenn das Handy der Person ihn findet.',
  responders: 'Wer hilft',
  pastResponders: 'Wer geantwortet hat',
  noResponse: 'Noch hat niemand geantwortet',
  acknowledge: 'Übernehmen',
  acknowledgeCaption: 'Ich sorge für Hilfe',
  testCaption: 'Der Test kam bei mir an',
  acknowledged:
    'Sie haben den Alarm übernommen. Beenden Sie ihn, sobald die Person in Sicherheit ist.',
  openWearer: 'Mehr zu {{name}}',
  outcomes: {
    helped: 'Entwarnung: Hilfe ist da',
    false_alarm: 'Entwarnung: Es war ein Fehlalarm',
    unknown: 'Dieser Alarm ist beendet',
    test: 'Der Test ist beendet',
  },
  resolved: 'Beendet · {{time}}',
  resolvedBy: 'Beendet von {{name}} · {{time}}',
};
