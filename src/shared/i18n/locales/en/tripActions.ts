export const tripActions = {
  name: {
    label: 'Trip name',
    oneWay: '{{origin}} to {{destination}}',
    roundTrip: '{{destination}} and back',
    required: 'Give the trip a name',
    tooLong: 'Use {{max}} characters or fewer',
  },
  save: {
    title: 'Save trip',
    message: 'Its route and battery estimates stay readable offline.',
    outdatedMessage:
      'The trip has changed since it was planned. Plan it again to have its estimates offline.',
    update: 'Update “{{name}}”',
    asNew: 'Save as a new trip',
    saved: 'Trip saved',
    updated: 'Trip updated',
  },
  rename: {
    title: 'Rename trip',
    renamed: 'Trip renamed',
  },
  delete: {
    action: 'Delete trip',
    title: 'Delete “{{name}}”?',
    message: 'The trip and its saved results are removed. This can’t be undone.',
    deleted: 'Trip deleted',
  },
  chargeTarget: {
    title: 'Charge at {{stop}}',
    message: 'Have a socket at this stop? Set the charge that you’ll leave with.',
    target: 'Charge to',
    remove: 'Don’t charge here',
  },
} as const;
