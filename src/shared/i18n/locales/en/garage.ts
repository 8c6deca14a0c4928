export const garage = {
  add: 'Add',
  empty: {
    title: 'Add your first vehicle',
    message: 'Pick your scooter or motorcycle to see how far its battery takes you.',
    action: 'Add vehicle',
  },
  customModel: {
    scooter: 'Custom scooter',
    motorcycle: 'Custom motorcycle',
  },
  activeModel: 'Active · {{model}}',
  capacity: 'Capacity',
  editHint: 'Opens the vehicle for editing',
  activate: 'Set {{name}} as active',
  isActive: '{{name}} is your active vehicle',
  menu: {
    open: 'Actions for {{name}}',
    activate: 'Set as active',
    edit: 'Edit',
  },
  deletion: {
    title: 'Delete {{name}}?',
    nextVehicle: '{{name}} becomes your active vehicle.',
    lastVehicle: 'You’ll need to add a vehicle before you can plan again.',
    trips_one: '{{count}} saved trip will ask for another vehicle.',
    trips_other: '{{count}} saved trips will ask for another vehicle.',
    permanent: 'This can’t be undone.',
    done: 'Vehicle deleted',
  },
  firstTrip: {
    title: 'Ready to ride',
    message: 'Enter your stops and see how much battery is left at each one.',
    action: 'Plan a trip',
  },
} as const;
