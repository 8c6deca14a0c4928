export const planning = {
  startCharge: 'Start charge',
  reserve: 'Reserve',
  avoidMotorways: 'Avoid motorways',
  currentLocation: 'Current location',
  waypointError: {
    repeatedWaypoint: 'The same place can’t come twice in a row.',
    tooManyStops: 'A trip can have up to 10 stops.',
  },
  location: {
    openSettings: 'Open settings',
    denied: {
      title: 'Location access is off',
      message: 'Search for the place instead, or allow access in your phone’s settings.',
    },
    unavailable: {
      title: 'Couldn’t find your location',
      message: 'Check that location services are on, or search for the place.',
    },
  },
  error: {
    title: "Couldn't plan route",
    timeout: 'The route service took too long to answer.',
    networkError: 'The route service couldn’t be reached. Check your connection.',
    rateLimited: 'Too many plans in a short time. Wait a minute and try again.',
    serviceError: 'The route service has a problem. Try again in a moment.',
    noRoute: 'No road that your vehicle may use leads from {{from}} to {{to}}.',
    routeTooLong:
      'The trip gets too long between {{from}} and {{to}}. Split it into shorter parts.',
    noRoadNearby: '{{place}} is too far from a road. Choose a place closer to one.',
  },
} as const;
