export const logRide = {
  title: 'Log ride',
  heading: 'How did it really go?',
  intro:
    'Enter what your dashboard showed, and estimates for {{vehicle}} get closer to how you ride.',
  stopTitle: 'You rode from {{origin}} to',
  stopEstimate: '{{distance}} · estimated {{arrival}}',
  laterStops: 'Stops after charging can’t be logged.',
  chargeTitle: 'Battery on the dashboard',
  fields: {
    startChargePct: 'You left with',
    actualArrivalPct: 'You arrived with',
  },
  errors: {
    range: 'Enter a number from {{min}} to {{max}}',
    aboveStart: 'Can’t be more than you left with',
  },
  compare: 'Compare with estimate',
  understood: 'Got it',
  unchanged: 'Nothing was changed',
  declined: {
    usageTooLow: {
      title: 'This ride is too short to learn from',
      message:
        'It used less than {{minUsage}} of the battery, so the dashboard’s rounding would distort the result. Log a longer ride.',
    },
    outOfRange: {
      title: 'These figures don’t fit this ride',
      message:
        'They would mean a consumption outside {{min}}–{{max}}. Check the stop and both charges.',
    },
    alreadyAccurate: {
      title: 'The estimate was spot on',
      message: 'Your vehicle’s figures already match this ride, so there is nothing to change.',
    },
  },
  proposal: {
    title: 'Update {{vehicle}}?',
    message:
      'Allowing for hills and weather, this ride works out at {{measured}}. One ride can mislead, so the figures move halfway there.',
    consumption: 'Consumption',
    highwayConsumption: 'On fast roads',
    change: '{{label}}: from {{current}} to {{proposed}}',
    confirm: 'Update',
    updated: '{{vehicle}} updated',
  },
  noVehicle: {
    action: 'Open Planner',
    title: 'This trip’s vehicle was deleted',
    message: 'Plan the trip with a vehicle from your garage, then log the ride.',
  },
} as const;
