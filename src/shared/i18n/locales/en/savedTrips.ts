export const savedTrips = {
  arrives: 'Arrives {{charge}}',
  dropsTo: 'Drops to {{charge}}',
  outdated: 'Out of date',
  vehicleDeleted: 'Needs another vehicle',
  notPlanned: 'Ready to plan',
  actions: 'Actions for {{name}}',
  replaceDraft: {
    title: 'Open “{{name}}”?',
    message: 'It replaces the unsaved stops in Planner.',
    confirm: 'Open trip',
  },
  empty: {
    title: 'No saved trips yet',
    message: 'Save a trip to keep its stops and battery estimates here, even offline.',
    action: 'Plan a trip',
  },
} as const;
