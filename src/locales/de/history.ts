import type {Translation} from '../en';

export const history: Translation['history'] = {
  title: 'Verlauf',
  typeFilter: 'Art des Ereignisses',
  allTypes: 'Alle Ereignisse',
  allWearers: 'Alle Personen',
  showOlder: 'Ältere Ereignisse zeigen',
  events: {
    fall: 'Sturz',
    sos: 'Hilferuf',
    test: 'Testalarm',
    low_battery: 'Akku schwach',
    fault: 'Störung der Weste',
    cartridge: 'Kartusche bereit',
    disconnected: 'Weste offline',
    armed: 'Aktiviert',
    disarmed: 'Deaktiviert',
  },
  severities: {warning: 'Warnung', critical: 'Dringend'},
  alertStates: {
    countdown: 'Zeit läuft',
    cancelled: 'Abgebrochen',
    sent: 'Wartet auf Antwort',
    acknowledged: 'Übernommen',
    resolved: 'Beendet',
  },
  empty: {
    title: 'Noch keine Ereignisse',
    message:
      'Hier erscheinen Stürze, Störungen und andere Ereignisse der Weste.',
  },
  noMatch: {
    title: 'Nichts gefunden',
    message: 'Ändern Sie den Filter, um andere Ereignisse zu sehen.',
  },
};
