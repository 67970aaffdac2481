import type {Translation} from '../en';

export const activity: Translation['activity'] = {
  title: '{{dayCount}} derniers jours',
  description: 'Heures par jour avec le gilet activé et connecté',
  empty: 'Aucune période avec le gilet activé et connecté pour le moment.',
  fallLegend: 'Une chute ce jour-là',
  day: '{{day}} : activé pendant {{hours}} h.',
  dayWithFalls_one: '{{day}} : activé pendant {{hours}} h, {{count}} chute.',
  dayWithFalls_other: '{{day}} : activé pendant {{hours}} h, {{count}} chutes.',
};
