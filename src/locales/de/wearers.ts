import type {Translation} from '../en';

export const wearers: Translation['wearers'] = {
  okShare: '{{okCount}} von {{totalCount}}',
  okCaption_one: 'ist OK',
  okCaption_other: 'sind OK',
  alertCaption_one: 'Alarm',
  alertCaption_other: 'Alarme',
  toCheck: 'Zu prüfen',
  search: 'Suchen',
  clearSearch: 'Suche löschen',
  statuses: {
    ok: 'OK',
    alert: 'Alarm',
    offline: 'Offline',
    vest_fault: 'Störung',
  },
  notArmed: 'Nicht aktiviert',
  noVest: 'Keine Weste',
  seen: 'Kontakt {{age}}',
  neverSeen: 'Noch kein Kontakt',
  fell: 'Sturz {{age}}',
  askedForHelp: 'Hilferuf {{age}}',
  empty: {
    title: 'Sie begleiten noch niemanden',
    message:
      'Geben Sie den Code einer Person mit Weste ein. Dann werden Sie bei einem Sturz alarmiert.',
  },
  noMatch: {
    title: 'Niemand gefunden',
    message: 'Löschen Sie die Suche oder den Filter, um alle zu sehen.',
  },
  detailTitle: 'Person',
  lastSeen: 'Letzter Kontakt {{age}}',
  call: 'Anrufen',
  location: {
    hidden: 'Die Person verbirgt ihren Standort',
    sharingOff: 'Der Standort wird nicht geteilt',
    noFix: 'Noch kein Standort',
    explanation: 'Ein Alarm kann Ihnen den Standort trotzdem zeigen.',
  },
  recentActivity: 'Letzte Aktivität',
  activityHidden: 'Die Person verbirgt ihre Aktivität. Sie sehen nur Alarme.',
  openHistory: 'Ganzen Verlauf ansehen',
  leave: {
    label: 'Nicht mehr begleiten',
    question: '{{name}} nicht mehr begleiten?',
    explanation:
      'Bei einem Sturz werden Sie nicht mehr alarmiert. Um die Person wieder zu begleiten, brauchen Sie ihren Code und ihre Zusage.',
    confirm: 'Ja, nicht mehr begleiten',
  },
  removed: {
    title: 'Sie begleiten diese Person nicht mehr',
    message: 'Sie sehen die Daten und Alarme der Person nicht mehr.',
  },
};
