import type {Translation} from '../en';

export const wearerAlert: Translation['wearerAlert'] = {
  countdown: {
    titles: {fall: 'Sturz erkannt', sos: 'Hilferuf', test: 'Testalarm'},
    recipients_one: 'Ihr Helfer wird alarmiert in',
    recipients_other: 'Ihre {{count}} Helfer werden alarmiert in',
    unknownRecipients: 'Ihre Helfer werden alarmiert in',
    noGuardian: 'Sie haben keinen Helfer. Niemand wird alarmiert.',
    offline: 'Kein Internet. Der Alarm kommt vielleicht nicht an.',
    seconds_one: 'Sekunde',
    seconds_other: 'Sekunden',
    announcement_one: 'Noch {{count}} Sekunde zum Abbrechen.',
    announcement_other: 'Noch {{count}} Sekunden zum Abbrechen.',
  },
  cancel: {
    label: 'Alles gut – abbrechen',
    question: 'Alarm abbrechen?',
    explanation: 'Tun Sie das nur, wenn Sie keine Hilfe brauchen.',
    confirm: 'Ja, alles gut',
  },
  stages: {
    countdown: {
      title: 'Wird gleich gesendet',
      message: 'Ihre Helfer werden gleich alarmiert.',
    },
    sending: {
      title: 'Alarm wird gesendet',
      title_test: 'Test wird gesendet',
      message: 'Das dauert einen Moment.',
    },
    unconfirmed: {
      title: 'Noch nicht gesendet',
      message:
        'Kein Internet. Vestline versucht es weiter. Rufen Sie an oder senden Sie eine SMS.',
      message_test:
        'Keine Verbindung. Der Test wird gesendet, sobald sie wieder da ist.',
    },
    sent: {
      title: 'Alarm gesendet',
      title_test: 'Test gesendet',
      message: 'Warten auf die Antwort eines Helfers.',
    },
    noGuardian: {
      title: 'Niemand wurde alarmiert',
      message: 'Sie haben keinen Helfer. Wählen Sie jetzt den Notruf.',
      message_test: 'Sie haben keinen Helfer, an den der Test gehen kann.',
    },
    unanswered: {
      title: 'Noch keine Antwort',
      message:
        'Vestline alarmiert Ihre Helfer weiter. Wählen Sie jetzt den Notruf.',
      message_test: 'Fragen Sie Ihre Helfer, ob der Test ankam.',
    },
    acknowledged: {
      title: 'Hilfe ist unterwegs',
      title_test: 'Der Test hat geklappt',
      message: 'Übernommen von {{names}}',
    },
    cancelling: {
      title: 'Alarm wird abgebrochen',
      message:
        'Bis das bestätigt ist, können Ihre Helfer noch alarmiert werden.',
    },
    cancelled: {
      title: 'Alarm abgebrochen',
      message: 'Niemand wurde alarmiert.',
    },
    resolving: {
      title: 'Alarm wird beendet',
      title_test: 'Test wird beendet',
      message: 'Ihre Helfer erfahren es, sobald dieses Handy Internet hat.',
    },
    resolved: {
      title: 'Alarm beendet',
      title_test: 'Test beendet',
      message: 'Der Alarm ist für Sie und Ihre Helfer beendet.',
      message_test: 'Unter „Meine Helfer“ können Sie jederzeit wieder testen.',
    },
  },
  guardians: 'Ihre Helfer',
  delivery: {
    sending: 'Wird gesendet',
    delivered: 'Zugestellt',
    acknowledged: 'Übernommen',
  },
  callGuardian: '{{name}} anrufen',
  sms: {
    label: 'SMS senden',
    fall: 'Vestline: {{name}} ist gestürzt und braucht Hilfe. Zeit: {{time}}. Standort: {{location}}',
    sos: 'Vestline: {{name}} braucht Hilfe. Zeit: {{time}}. Standort: {{location}}',
    test: 'Vestline: Dies ist nur ein Test von {{name}}.',
    unknownName: 'Die Person mit dieser Nummer',
    unknownLocation: 'nicht verfügbar',
    failed: 'Dieses Gerät kann keine SMS senden. Rufen Sie stattdessen an.',
  },
};
