export const placeSearch = {
  placeholder: {
    origin: 'Where from?',
    stop: 'Where to?',
  },
  searching: 'Searching',
  locating: 'Finding you…',
  chooseOnMap: 'Choose on map',
  attribution: '© OpenStreetMap contributors',
  lookingUpName: 'Looking up the name…',
  unnamedPoint: 'No name found for this point',
  firstUse: {
    title: 'Find a place',
    message: 'Type a town, an address or a business, or paste coordinates.',
  },
  offline: {
    title: 'Search needs a connection',
    message: 'You can still use your current location or a point on the map.',
  },
  recent: {
    title: 'Recent places',
    clear: 'Clear recent places',
    confirm: 'Clear all',
    confirmTitle: 'Clear recent places?',
    confirmMessage: 'Your trips keep their stops.',
  },
  noMatch: {
    title: 'No places found',
    message: 'Check the spelling, add the town, or choose the place on the map.',
  },
  error: {
    title: 'Couldn’t search',
    message: 'The search service didn’t answer. Check your connection.',
  },
  outOfRange: {
    title: 'These coordinates don’t exist',
    message: 'Latitude comes first, from −90 to 90, then longitude, from −180 to 180.',
  },
  picker: {
    hint: 'Move the map to place the pin',
    confirm: 'Use this place',
    emptyTitle: 'No place yet',
    emptyMessage: 'Drag the map and pinch to zoom.',
  },
} as const;
