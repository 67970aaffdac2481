import type {Translation} from '../en';

export const terms: Translation['terms'] = {
  title: 'Bedingungen',
  heading: 'Bedingungen zu Datenschutz und Standort',
  version: 'Fassung {{version}}',
  sections: {
    purpose: {
      title: 'Wozu Vestline dient',
      body: 'Vestline alarmiert die Helfer einer Person mit Weste, wenn die Weste einen Sturz erkennt oder die Person um Hilfe ruft. Vestline wählt nicht den Notruf. Ein Alarm kann sich verspäten oder verloren gehen, wenn ein Handy aus ist oder keine Verbindung hat. Rufen Sie im Notfall die {{number}} an.',
    },
    data: {
      title: 'Was gespeichert wird',
      body: 'Ihr Name, Ihre E-Mail-Adresse, Ihre Rufnummer und Ihre Optionen, mit wem Sie verbunden sind, Ihre Antworten auf Alarme und Ihre Nachrichten an den Service.\n\nBei einer Person mit Weste auch der Zustand der Weste, wann sie aktiviert war, Stürze und andere Ereignisse, Standorte und die Notfallnotiz. Diese Daten können etwas über Ihre Gesundheit verraten. Wenn Sie zustimmen, dürfen sie genutzt werden, um Ihre Helfer zu informieren.\n\nStandorte und die Zeiten mit aktivierter Weste werden nach {{retentionDays}} Tagen gelöscht, alles andere spätestens mit Ihrem Konto.',
    },
    location: {
      title: 'Ihr Standort',
      body: 'Der Standort einer Person mit Weste wird gespeichert, solange sie ihn teilt, auch wenn die App nicht zu sehen ist. Das Teilen ist aus, bis Sie es einschalten.\n\nNach einem Sturz oder Hilferuf wird Ihr Standort auch ohne Teilen ermittelt. Alle Ihre Helfer sehen ihn und Ihre Notfallnotiz, bis der Alarm beendet ist, längstens bis einen Tag nach seiner Übernahme.\n\nDer Standort von Helfern wird nie gespeichert.',
    },
    access: {
      title: 'Wer die Daten sieht',
      body: 'Helfer sehen nach der Zusage der Person mit Weste deren Namen, Rufnummer, Weste und Alarme. Standort und Aktivität sieht nur, wem sie es erlaubt. Wer entfernt wird, verliert den Zugriff sofort.\n\nDie Person mit Weste sieht Namen und Rufnummern ihrer Helfer, schon ab der Anfrage. Bei einem Alarm sehen Helfer die Namen der anderen Helfer.',
    },
    operator: {
      title: 'Wer zuständig ist',
      body: 'Ihr Vestline-Anbieter betreibt den Dienst und verantwortet Ihre Daten. Er kann alles außer Ihrem Passwort lesen. Er kann Alarme mit Namen, Rufnummern, Standort und Notfallnotiz über seinen Dienst für E-Mails oder Nachrichten zustellen. Was schon zugestellt ist, lässt sich nicht mehr löschen.\n\nZwischen App und Dienst werden alle Daten verschlüsselt übertragen. Namen, E-Mail-Adressen, Rufnummern, Standorte, Notizen und Nachrichten werden auch verschlüsselt gespeichert.',
    },
    rights: {
      title: 'Ihre Rechte',
      body: 'In den Optionen können Sie Ihr Profil berichtigen, alle Ihre Daten exportieren oder Ihr Konto löschen und so Ihre Zustimmung widerrufen. Für alles andere schreiben Sie dem Service. Sie können sich auch bei Ihrer Behörde für Datenschutz beschweren.',
    },
  },
};
