export const map = {
  origin: 'Start on the map: {{name}}',
  stop: 'Stop {{number}} on the map: {{name}}',
  charge: 'Charging stop on the map: {{name}}',
  reserve: {
    caption: 'Reserve',
    label: 'Reserve reached after {{distance}}',
  },
  empty: {
    caption: 'Empty',
    label: 'Battery empty after {{distance}}',
  },
  cursor: 'Position after {{distance}}',
  showRoute: 'Show route {{number}}',
  showTrip: 'Show the whole trip',
  resizeSheet: 'Expand or collapse the panel',
} as const;
