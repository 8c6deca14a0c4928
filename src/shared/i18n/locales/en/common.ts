export const common = {
  back: 'Back',
  cancel: 'Cancel',
  clear: 'Clear',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  retry: 'Retry',
  save: 'Save',
  offline: 'Offline — planning needs a connection',
  tabs: {
    Planner: 'Planner',
    Trips: 'Trips',
    Garage: 'Garage',
    Settings: 'Settings',
  },
  duration: {
    minutes: '{{minutes}} min',
    hoursAndMinutes: '{{hours}} h {{minutes}}',
  },
  day: {
    yesterday: 'yesterday',
    today: 'today',
    tomorrow: 'tomorrow',
  },
  storage: {
    writeFailed: 'Couldn’t save on this phone. Free up some space and try again.',
    readFailed: 'One saved item couldn’t be read. Everything else is safe.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Arrivolt had to stop. Your vehicles and trips are still on this phone.',
    restart: 'Restart',
  },
} as const;
