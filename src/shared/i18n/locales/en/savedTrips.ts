export const savedTrips = {
  arrives: 'Arrives {{charge}}',
  dropsTo: 'Drops to {{charge}}',
  outdated: 'Out of date',
  vehicleDeleted: 'Needs another vehicle',
  notPlanned: 'Ready to plan',
  actions: 'Actions for {{name}}',
  empty: {
    title: 'No saved trips yet',
    message:
      'Save a route that you like, and its stops and battery estimates are here even without a connection.',
    action: 'Plan a trip',
  },
} as const;
