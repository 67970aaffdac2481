import type {EmailStrings} from './en';

export const de: EmailStrings = {
  locale: 'de-DE',
  alertSubjects: {
    fall: name => `${name} ist gestürzt`,
    sos: name => `${name} braucht Hilfe`,
    test: name => `${name} hat einen Testalarm gesendet`,
  },
  testPrefix: '[Test] ',
  unansweredPrefix: 'Noch hat niemand geantwortet: ',
  positionPrefix: 'Standort gefunden: ',
  time: time => `Zeit: ${time}`,
  position: (coordinates, accuracyM) =>
    `Standort: ${coordinates} (auf ${accuracyM} m genau)`,
  noPosition: 'Standort nicht verfügbar',
  dropHeight: metres => `Fallhöhe: ${metres} m`,
  harnessRisk:
    'Die Person hängt vielleicht im Auffanggurt und muss schnell befreit werden.',
  phone: phone => `Telefon: ${phone}`,
  emergencyNote: 'Die Notfallnotiz finden Sie in der App.',
  alertAdvice: emergencyNumber =>
    `Öffnen Sie Vestline und tippen Sie auf „Übernehmen“, wenn Sie für Hilfe sorgen. Wenn Sie die Person nicht erreichen, rufen Sie die ${emergencyNumber} an.`,
  testAdvice: 'Dies ist nur ein Test. Niemand braucht Hilfe.',
  testEnded: name => `Der Testalarm von ${name} ist beendet`,
  allClear: name => `Entwarnung: Der Alarm für ${name} ist beendet`,
  outcomes: {
    helped: 'Die Person hat Hilfe bekommen.',
    false_alarm: 'Es war ein Fehlalarm.',
  },
  resolvedBy: name => `Beendet von ${name}.`,
  offlineSubject: name => `${name} ist offline`,
  offlineAdvice: time =>
    `Der letzte Kontakt zur Weste war am ${time}. Ein Sturz wird Ihnen vielleicht nicht gemeldet. Bitte sehen Sie nach der Person.`,
  codeSubjects: {
    email_confirmation:
      'Ihr Code zum Bestätigen Ihrer E-Mail-Adresse bei Vestline',
    password_reset: 'Ihr Code zum Zurücksetzen Ihres Vestline-Passworts',
  },
  codeAdvice: minutes =>
    `Geben Sie diesen Code innerhalb von ${minutes} Minuten in der App ein. Wenn Sie ihn nicht angefordert haben, ignorieren Sie diese Nachricht.`,
  ticketSubject: 'Der Vestline-Service hat Ihnen geantwortet',
  ticketAdvice: 'Öffnen Sie „Service“ in der App, um die Antwort zu lesen.',
  channelTest: 'Vestline kann Ihnen E-Mails senden',
};
