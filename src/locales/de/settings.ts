import type {Translation} from '../en';

export const settings: Translation['settings'] = {
  title: 'Optionen',
  account: 'Ihr Konto',
  profile: 'Profil',
  profileSaved: 'Ihr Profil ist gespeichert',
  language: 'Sprache',
  deviceLanguage: 'Wie das Handy',
  data: 'Ihre Daten',
  export: 'Alle meine Daten exportieren',
  version: 'Vestline {{version}}',
  signedInAs: {
    wearer: 'Angemeldet als Person mit Weste: {{email}}',
    guardian: 'Angemeldet als Helfer: {{email}}',
  },
  notifications: {
    title: 'Mitteilungen',
    muteFaults: 'Störungen der Weste',
    muteLowBattery: 'Akku schwach',
    falls: 'Stürze und Hilferufe lassen sich nicht stumm schalten.',
  },
  emergencyNote: {
    title: 'Notfallnotiz',
    introduction:
      'Was muss man wissen, um Ihnen zu helfen? Zum Beispiel Ihre Adresse, Ihre Medikamente oder den Türcode.',
    label: 'Ihre Notiz',
    visibility: 'Ihre Helfer können sie nur bei einem Alarm lesen.',
    saved: 'Ihre Notiz ist gespeichert',
  },
  password: {
    change: 'Passwort ändern',
    warning:
      'Andere Handys mit diesem Konto werden abgemeldet. Bis zur neuen Anmeldung erhalten sie keine Alarme.',
    changed: 'Ihr Passwort ist geändert',
  },
  email: {
    title: 'E-Mail bestätigen',
    introduction: 'Wir senden einen Code an {{email}}',
    enterCode: 'Geben Sie den Code ein. Er ging an {{email}}',
    codeSent: 'Ein Code ist unterwegs',
    submit: 'Bestätigen',
  },
  signOut: {
    label: 'Abmelden',
    question: 'Von Vestline abmelden?',
    wearer: 'Dieses Handy sendet keine Alarme, bis Sie sich wieder anmelden.',
    guardian: 'Dieses Handy klingelt nicht mehr, wenn jemand stürzt.',
    armed:
      'Ihre Weste ist aktiviert, aber bei einem Sturz wird niemand alarmiert.',
    queued_one:
      '{{count}} Ereignis ist noch nicht gesendet. Es wartet bis zur nächsten Anmeldung.',
    queued_other:
      '{{count}} Ereignisse sind noch nicht gesendet. Sie warten bis zur nächsten Anmeldung.',
    confirm: 'Ja, abmelden',
  },
  delete: {
    label: 'Konto löschen',
    question: 'Ihr Konto löschen?',
    wearer:
      'Alle Ihre Daten werden gelöscht, und Ihre Helfer werden nicht mehr alarmiert. Das ist endgültig.',
    guardian:
      'Alle Ihre Daten werden gelöscht, und Sie werden bei einem Sturz nicht mehr alarmiert. Das ist endgültig.',
    confirm: 'Ja, alles löschen',
  },
};
