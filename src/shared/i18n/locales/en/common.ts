export const common = {
  back: 'Back',
  cancel: 'Cancel',
  clear: 'Clear',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  next: 'Next',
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
    minutes: '{{minutes}}\u00A0min',
    hoursAndMinutes: '{{hours}}\u00A0h\u00A0{{minutes}}',
  },
  day: {
    yesterday: 'yesterday',
    today: 'today',
    tomorrow: 'tomorrow',
  },
  discard: {
    title: 'Discard changes?',
    message: 'What you entered hasn’t been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  storage: {
    notPersisted: {
      title: 'Couldn’t save on this phone',
      message: 'The change may be lost when the app closes. Free up some space and try again.',
    },
    writeFailed:
      'Couldn’t save on this phone. Free up space and try again, or the change may be lost.',
    readFailed: 'One saved item couldn’t be read. Everything else is safe.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Arrivolt had to stop. Your vehicles and trips are still on this phone.',
    restart: 'Restart',
  },
} as const;
