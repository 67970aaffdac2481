import type {Translation} from '../en';

export const activity: Translation['activity'] = {
  title: 'Letzte {{dayCount}} Tage',
  description: 'Stunden pro Tag mit aktivierter und verbundener Weste',
  empty: 'Es gibt noch keine Zeiten mit aktivierter und verbundener Weste.',
  fallLegend: 'Ein Sturz an diesem Tag',
  day: '{{day}}: {{hours}} Std. aktiviert.',
  dayWithFalls_one: '{{day}}: {{hours}} Std. aktiviert, {{count}} Sturz.',
  dayWithFalls_other: '{{day}}: {{hours}} Std. aktiviert, {{count}} Stürze.',
};
