import type {Translation} from '../en';

export const faq: Translation['faq'] = {
  device: {
    title: 'Die Weste',
    entries: {
      connection: {
        question: 'Warum verbindet sich meine Weste nicht?',
        answer:
          'Prüfen Sie: Ist die Weste an, geladen und nah am Handy? Ist Bluetooth an? Vestline verbindet sich von selbst wieder. Wenn nicht, öffnen Sie „Weste“ und tippen Sie auf „Neu verbinden“. Hilft auch das nicht, entfernen Sie die Weste und koppeln Sie sie neu.',
      },
      battery: {
        question: 'Wann muss ich die Weste laden?',
        answer:
          'Die Startseite zeigt den Akkustand. Vestline warnt Sie unter {{lowBatteryPct}} % und noch einmal bei {{criticalBatteryPct}} %. Folgen Sie beim Laden der Anleitung der Weste.',
      },
      cartridge: {
        question: 'Der Airbag hat ausgelöst. Was nun?',
        answer:
          'Folgen Sie der Anleitung der Weste oder lassen Sie sie vom Händler prüfen, bevor Sie sich wieder auf sie verlassen. Die rote Warnung erlischt, sobald die Weste ihre Kartusche als bereit meldet.',
      },
    },
  },
  use: {
    title: 'Im Alltag',
    entries: {
      guardians: {
        question: 'Wie füge ich einen Helfer hinzu?',
        answer:
          'Öffnen Sie „Meine Helfer“ und teilen Sie Ihren Code. Ihr Helfer legt ein eigenes Konto an und gibt den Code ein. Dann nehmen Sie die Anfrage an. Sie können bis zu {{maxGuardianCount}} Helfer haben.',
      },
      phone: {
        question: 'Muss ich mein Handy bei mir haben?',
        answer:
          'Ja. Die Weste meldet den Sturz an Ihr Handy, und das Handy sendet den Alarm. Tragen Sie es bei sich, geladen und mit Internet. Sie können es sperren, aber wischen Sie Vestline nicht weg. Auf dem iPhone löst ein Sturz sonst keinen Alarm aus, bis Sie die App wieder öffnen.',
      },
      night: {
        question: 'Was tue ich, wenn ich die Weste ausziehe?',
        answer:
          'Schalten Sie auf der Startseite „Weste aktiviert“ aus. Sonst werden Sie Ihren Helfern als offline gemeldet, wenn die Weste nicht mehr antwortet. Aktivieren Sie die Weste nach dem Anziehen wieder.',
      },
      location: {
        question: 'Wer sieht, wo ich bin?',
        answer:
          'Nur Helfer, denen Sie es erlauben, und nur, solange Sie Ihren Standort teilen. Bei einem Alarm sehen alle Ihre Helfer, wo Sie sind. Wer was sieht, steht in den Optionen unter Datenschutz.',
      },
    },
  },
  safety: {
    title: 'Sicherheit',
    entries: {
      fall: {
        question: 'Was passiert, wenn ich stürze?',
        answer:
          'Meldet die Weste einen Sturz, ertönt Ihr Handy und zählt {{countdownSeconds}} Sekunden herunter. Wenn Sie nicht abbrechen, werden Ihre Helfer alarmiert, immer wieder, bis jemand antwortet. Ihr Handy zeigt, wer geantwortet hat.',
      },
      emergency: {
        question: 'Wählt Vestline den Notruf?',
        answer:
          'Nein. Vestline alarmiert nur Ihre Helfer. Ist jemand verletzt oder in Gefahr, rufen Sie die {{number}} an.',
      },
      missedFall: {
        question: 'Und wenn die Weste einen Sturz nicht bemerkt?',
        answer:
          'Keine Weste bemerkt sicher jeden Sturz. Tippen Sie auf der Startseite auf „Ich brauche Hilfe“. Das geht auch ohne Weste.',
      },
      offline: {
        question: 'Und wenn es kein Internet gibt?',
        answer:
          'Vestline speichert den Alarm und sendet ihn, sobald es wieder geht. Bis dahin können Sie Ihren Helfern eine fertige SMS senden oder die {{number}} anrufen.',
      },
      test: {
        question: 'Woher weiß ich, dass Alarme ankommen?',
        answer:
          'Die Person mit Weste kann unter „Meine Helfer“ einen Testalarm senden. Helfer sollten die Checkliste auf der Startseite erledigen und ihre E-Mail bestätigen, vor allem auf dem iPhone: Dort empfängt Vestline Alarme nur, solange die App zu sehen ist.',
      },
    },
  },
};
