export const activity = {
  title: 'Last {{dayCount}} days',
  description: 'Hours a day with the vest armed and connected',
  empty: 'No time with the vest armed and connected has been recorded yet.',
  fallLegend: 'A fall on that day',
  day: '{{day}}: armed for {{hours}} h.',
  dayWithFalls_one: '{{day}}: armed for {{hours}} h, {{count}} fall.',
  dayWithFalls_other: '{{day}}: armed for {{hours}} h, {{count}} falls.',
};
