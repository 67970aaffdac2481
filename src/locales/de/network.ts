import type {Translation} from '../en';

export const network: Translation['network'] = {
  title: 'Meine Helfer',
  code: 'Ihr Code',
  copy: 'Kopieren',
  copied: 'Code kopiert',
  share: 'Teilen',
  invitation:
    'Ich möchte Sie bei Vestline als Helfer eintragen. Dann werden Sie alarmiert, wenn ich stürze. Bitte legen Sie in der App ein Konto als Helfer an und geben Sie meinen Code ein: {{code}}',
  regenerate: {
    label: 'Code erneuern',
    question: 'Neuen Code erstellen?',
    explanation: 'Ihr alter Code gilt dann nicht mehr. Ihre Helfer bleiben.',
    confirm: 'Ja, Code erneuern',
    done: 'Sie haben einen neuen Code',
  },
  requests: 'Offene Anfragen',
  approve: 'Annehmen',
  decline: 'Ablehnen',
  guardians: 'Helfer ({{activeCount}} von {{maxCount}})',
  canSeeLocation: 'Darf Standort sehen',
  canSeeActivity: 'Darf Aktivität sehen',
  reachability: {
    app: 'Alarme an',
    email: 'Nur E-Mail',
    none: 'Nicht erreichbar',
  },
  reachabilityAdvice:
    'Das Handy dieser Person würde jetzt nicht klingeln. Bitten Sie sie, Vestline zu öffnen.',
  empty: {
    title: 'Noch keine Helfer',
    message:
      'Geben Sie Ihren Code einer Person, der Sie vertrauen. Sie gibt ihn in Vestline ein. Dann nehmen Sie hier die Anfrage an.',
  },
  limit: {
    title: 'Mehr als {{maxCount}} Helfer sind nicht möglich',
    message: 'Entfernen Sie erst einen Helfer, um eine Anfrage anzunehmen.',
  },
  sharingOff: {
    title: 'Ihr Standort wird nicht geteilt',
    message: 'So sehen Ihre Helfer ihn nur bei einem Alarm.',
    open: 'Zum Standort',
  },
  remove: {
    label: 'Helfer entfernen',
    question: '{{name}} entfernen?',
    explanation:
      'Diese Person wird bei einem Sturz nicht mehr alarmiert und sieht nichts mehr von Ihnen.',
    confirm: 'Ja, entfernen',
  },
  test: {
    introduction: 'Prüfen Sie, wen ein Alarm jetzt erreichen würde.',
    label: 'Testalarm senden',
    question: 'Jetzt einen Test senden?',
    explanation:
      'Bei Ihren Helfern ertönt der Alarm. Alle sehen, dass es nur ein Test ist.',
    confirm: 'Ja, Test senden',
  },
};
