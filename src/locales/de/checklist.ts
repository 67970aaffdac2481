import type {Translation} from '../en';

export const checklist: Translation['checklist'] = {
  title: 'Checkliste',
  open: 'Zur Checkliste',
  problemCount_one: '{{count}} Punkt ist offen',
  problemCount_other: '{{count}} Punkte sind offen',
  noProblems: 'Es ist nichts zu tun',
  toDo: 'Zu erledigen',
  suggestions: 'Unser Tipp',
  done: 'In Ordnung',
  status: {
    wearer: {
      protected: 'Sie sind geschützt',
      pending: 'Wird geprüft…',
      unprotected: 'Sie sind nicht geschützt',
    },
    guardian: {
      protected: 'Alarme sind an',
      pending: 'Wird geprüft…',
      unprotected: 'Sie könnten Alarme verpassen',
    },
  },
  passed: {
    bluetooth: 'Bluetooth ist an',
    vest: 'Ihre Weste ist verbunden und aktiviert',
    guardians: 'Sie haben einen Helfer',
    server: 'Dieses Handy hat Internet',
    notifications: 'Der Alarm kann ertönen',
    fullScreenAlarm: 'Alarme erscheinen auch auf dem gesperrten Handy',
    location: 'Alarme können Ihren Standort nennen',
    batteryExemption: 'Vestline darf im Hintergrund laufen',
    email: 'Alarme erreichen Sie auch per E-Mail',
    emergencyNote: 'Sie haben eine Notfallnotiz',
    phone: 'Ihre Rufnummer ist gespeichert',
  },
  offlineSince:
    'Alarme kommen nicht durch. Prüfen Sie WLAN oder mobile Daten. Letzter Stand: {{age}}.',
  problems: {
    bluetoothDenied: {
      title: 'Bluetooth ist nicht erlaubt',
      message: 'Vestline braucht Bluetooth für den Kontakt zu Ihrer Weste.',
      fix: 'Bluetooth erlauben',
    },
    bluetoothOff: {
      title: 'Bluetooth ist aus',
      message: 'Ohne Bluetooth erreicht Ihre Weste dieses Handy nicht.',
      fix: 'Bluetooth einschalten',
    },
    noVest: {
      title: 'Keine Weste gekoppelt',
      message:
        'Koppeln Sie Ihre Weste mit diesem Handy, damit ein Sturz Alarm auslöst.',
      fix: 'Weste koppeln',
    },
    vestDisconnected: {
      title: 'Ihre Weste ist nicht verbunden',
      message: 'Prüfen Sie: Ist sie an, geladen und nah am Handy?',
      fix: 'Neu verbinden',
    },
    vestDisarmed: {
      title: 'Ihre Weste ist nicht aktiviert',
      message: 'Ziehen Sie die Weste an und aktivieren Sie sie.',
      fix: 'Weste aktivieren',
    },
    vestFault: {
      title: 'Ihre Weste hat eine Störung',
      message: 'Bis das behoben ist, schützt sie vielleicht nicht.',
      fix: 'Was ist zu tun?',
    },
    noGuardian: {
      title: 'Sie haben keinen Helfer',
      message: 'Wenn Sie stürzen, wird niemand alarmiert.',
      fix: 'Helfer hinzufügen',
    },
    guardiansUnreachable: {
      title: 'Kein Helfer ist erreichbar',
      message:
        'Ein Alarm könnte unbemerkt bleiben. Bitten Sie einen Helfer, Vestline zu öffnen.',
      fix: 'Meine Helfer ansehen',
    },
    offline: {
      title: 'Keine Verbindung',
      message: 'Alarme kommen nicht durch. Prüfen Sie WLAN oder mobile Daten.',
      fix: 'Verbindung prüfen',
    },
    guardianAlarmDenied: {
      title: 'Mitteilungen sind aus',
      message: 'So bleibt dieses Handy stumm, wenn jemand stürzt.',
      fix: 'Mitteilungen erlauben',
    },
    wearerAlarmDenied: {
      title: 'Mitteilungen sind aus',
      message:
        'So ertönt nach einem Sturz kein Alarm, und Sie erfahren nichts von Problemen mit Ihrer Weste.',
      fix: 'Mitteilungen erlauben',
    },
    locationDenied: {
      title: 'Der Standort ist nicht erlaubt',
      message: 'Nach einem Sturz sehen Ihre Helfer nicht, wo Sie sind.',
      fix: 'Standort erlauben',
    },
    backgroundLocationDenied: {
      title: 'Im Alarm kann der Standort fehlen',
      message:
        'Der Standort ist nur bei offener App erlaubt. Erlauben Sie ihn immer. Dann klappt es auch mit dem Handy in der Tasche.',
      fix: 'Immer erlauben',
    },
    fullScreenAlarmDenied: {
      title: 'Alarme erscheinen nicht im Vollbild',
      message:
        'Ein Alarm im Vollbild schaltet den Bildschirm ein und fällt mehr auf.',
      fix: 'Vollbild erlauben',
    },
    batteryRestricted: {
      title: 'Der Sparmodus kann Vestline stoppen',
      message:
        'Lassen Sie Vestline im Hintergrund laufen. Dann klappen Alarme auch bei gesperrtem Handy.',
      fix: 'Im Hintergrund erlauben',
    },
    emailUnconfirmed: {
      title: 'Ihre E-Mail ist nicht bestätigt',
      message:
        'Alarme gehen auch an eine bestätigte E-Mail-Adresse. Das ist vor allem auf dem iPhone wichtig: Dort empfängt Vestline Alarme nur, solange die App zu sehen ist.',
      fix: 'E-Mail bestätigen',
    },
    noEmergencyNote: {
      title: 'So kommt Hilfe schneller zu Ihnen',
      message:
        'In der Notfallnotiz ist Platz für Adresse, Türcode und Medikamente.',
      fix: 'Notiz schreiben',
    },
    noPhone: {
      title: 'Bleiben Sie erreichbar',
      message: 'Bei einem Alarm klärt ein Anruf am schnellsten, was los ist.',
      fix: 'Rufnummer angeben',
    },
  },
  powerManager: {
    message:
      'Manche Handys haben einen zweiten Sparmodus vom Hersteller. Erlauben Sie Vestline dann auch dort.',
    open: 'Sparmodus öffnen',
  },
  forceQuit: {
    title: 'Lassen Sie Vestline geöffnet',
    message:
      'Sie können Ihr iPhone sperren und andere Apps nutzen. Aber wischen Sie Vestline nicht weg. Sonst löst ein Sturz keinen Alarm aus, bis Sie die App wieder öffnen.',
  },
};
