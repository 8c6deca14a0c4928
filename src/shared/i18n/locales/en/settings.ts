export const settings = {
  accountHint: 'Sign in to sync. It’s optional.',
  general: 'General',
  language: 'Language',
  units: 'Units',
  unitSystems: {
    metric: 'Metric',
    imperial: 'Imperial',
  },
  newTrips: 'New trips',
  defaultReserve: 'Default reserve',
  about: 'About',
} as const;
