import type {Translation} from '../en';

export const privacy: Translation['privacy'] = {
  title: 'Datenschutz',
  heading: 'Wer sieht was',
  subtitle: 'Das sehen Ihre Helfer im Moment.',
  empty: 'Sie haben keine Helfer. Niemand sieht etwas',
  basics: 'Sieht Ihren Namen, Ihre Rufnummer, den Zustand der Weste und Alarme',
  location: {
    visible: 'Sieht, wo Sie sind',
    hidden: 'Sieht nicht, wo Sie sind',
  },
  alertLocations: {
    visible: 'Sieht die Orte früherer Alarme',
    hidden: 'Sieht die Orte früherer Alarme nicht',
  },
  activity: {
    visible: 'Sieht Ihre Aktivität, auch Stürze ohne Alarm',
    hidden: 'Sieht weder Ihre Aktivität noch Stürze ohne Alarm',
  },
  emergencyNote: {
    visible: 'Sieht Ihre Notfallnotiz, weil ein Alarm läuft',
    hidden: 'Sieht Ihre Notfallnotiz nicht',
  },
  changePermissions: 'Ändern, was ein Helfer sieht',
};
