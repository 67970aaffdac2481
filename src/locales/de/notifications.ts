import type {Translation} from '../en';

export const notifications: Translation['notifications'] = {
  openApp: 'Vestline öffnen',
  wearerAlert: {
    fall: 'Sturz erkannt',
    sos: 'Sie haben um Hilfe gerufen',
    countdown: 'Ihre Helfer werden gleich alarmiert, wenn Sie nicht abbrechen.',
    sending:
      'Vestline versucht, Ihre Helfer zu erreichen. Tippen Sie hier, um anders Hilfe zu holen.',
    sent: 'Der Alarm ist gesendet. Noch hat kein Helfer geantwortet.',
    noGuardian:
      'Sie haben keinen Helfer. Niemand wird alarmiert. Tippen Sie hier, um die {{number}} anzurufen.',
    acknowledgedTitle: 'Hilfe ist unterwegs',
    acknowledged: 'Übernommen von {{names}}',
    cancelAlert: 'Alles gut',
    sendAlert: 'Jetzt Hilfe rufen',
    silenceAlarm: 'Ton stoppen',
  },
  guardianAlert: {
    fall: '{{name}} ist gestürzt',
    sos: '{{name}} braucht Hilfe',
    test: 'Testalarm von {{name}}',
    withPosition:
      'Um {{time}} Uhr. Tippen Sie hier, um den Ort zu sehen und zu antworten.',
    withoutPosition:
      'Um {{time}} Uhr. Standort nicht verfügbar. Tippen Sie hier, um zu antworten.',
    harness: 'Die Person hängt vielleicht im Auffanggurt.',
    testBody:
      'Dies ist nur ein Test. Tippen Sie hier, um zu zeigen, dass er ankam.',
    responding: 'Übernommen von {{names}}',
    reminder: 'Dieser Alarm läuft noch. Prüfen Sie, ob Hilfe da ist.',
    positionTitle: 'Standort von {{name}} gefunden',
    positionBody: 'Tippen Sie hier, um die Karte zu sehen.',
    allClearTitle: 'Entwarnung für {{name}}',
    helped: 'Die Person hat Hilfe bekommen.',
    false_alarm: 'Es war ein Fehlalarm.',
  },
  vest: {
    batteryLowTitle: 'Ihre Weste muss geladen werden',
    batteryLow: 'Der Akku ist schwach: {{batteryPct}} %. Laden Sie ihn heute.',
    batteryCriticalTitle: 'Laden Sie Ihre Weste jetzt',
    batteryCritical: 'Der Akku ist fast leer: {{batteryPct}} %.',
    cartridgeTitle: 'Prüfen Sie die Kartusche des Airbags',
    cartridgeUsed: 'Der Airbag hat ausgelöst. Tauschen Sie die Kartusche.',
    cartridge:
      'Der Airbag bläst sich vielleicht nicht auf. Tippen Sie hier, um zu sehen, was zu tun ist.',
    faultTitle: 'Ihre Weste hat eine Störung',
    fault:
      'Sie schützt vielleicht nicht. Tippen Sie hier, um zu sehen, was zu tun ist.',
    stoppedTitle: 'Der Schutz ist unterbrochen',
    stopped:
      'Ihre Weste meldet sich seit 5 Minuten nicht. Halten Sie sie nah am Handy und öffnen Sie Vestline.',
    disarmedTitle: 'Ihre Weste ist nicht aktiviert',
    disarmed:
      'Ziehen Sie die Weste an und aktivieren Sie sie, damit Sie geschützt sind.',
  },
  wearer: {
    offlineTitle: '{{name}} ist offline',
    offline:
      'Ein Sturz wird Ihnen vielleicht nicht gemeldet. Sehen Sie nach der Person.',
    stillOfflineTitle: '{{name}} ist noch immer offline',
    stillOffline:
      'Letzter Kontakt zur Weste um {{time}} Uhr. Sehen Sie nach der Person.',
    faultTitle: 'Störung der Weste von {{name}}',
    fault:
      'Die Weste schützt vielleicht nicht. Tippen Sie hier, um den Grund zu sehen.',
    batteryTitle: 'Akku der Weste von {{name}} ist schwach',
    battery: 'Die Weste muss geladen werden.',
  },
  link: {
    requestTitle: '{{name}} möchte zu Ihren Helfern gehören',
    request: 'Tippen Sie hier, um anzunehmen oder abzulehnen.',
    approvedTitle: '{{name}} hat Ihre Anfrage angenommen',
    approved: 'Bei einem Sturz werden Sie alarmiert.',
  },
  ticket: {
    answeredTitle: 'Der Service hat geantwortet',
    answered: 'Tippen Sie hier, um die Antwort zu lesen.',
  },
  outage: {
    title: 'Alarme kommen nicht durch',
    body: 'Vestline hat seit 2 Minuten keine Verbindung. Prüfen Sie WLAN oder mobile Daten.',
  },
  signedOut: {
    title: 'Der Schutz ist aus',
    body: 'Sie wurden abgemeldet. Alarme kommen nicht durch. Melden Sie sich neu an.',
  },
  service: {
    title: 'Vestline läuft',
    wearer: 'Hält Kontakt zu Ihrer Weste und Ihren Helfern.',
    guardian: 'Bereit für Alarme.',
  },
};
