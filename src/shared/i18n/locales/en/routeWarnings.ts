export const routeWarnings = {
  belowReserve: 'Arrives at {{arrival}}, reserve {{reserve}}',
  outOfRange: {
    title: '{{stop}} is out of range',
    shortfall: '{{shortfall}} short',
  },
  emptyOnClimb: {
    title: 'Battery may run out on a climb',
    message: 'It is empty after {{distance}}, before the descent recharges it.',
  },
  charging: {
    notFound: 'No charging found nearby',
    connectorMismatch: 'Nearby chargers need another plug: {{plugs}}',
    stopLimitExceeded:
      'Needs more than {{maxStopCount}} charging stops. Split it into shorter trips.',
    requestFailed: 'Couldn’t check for charging stops',
  },
  fixes: {
    raiseStartCharge: 'Leave with {{charge}}',
    selectRoute: 'Show a route that works',
    addChargingStops: 'Add charging stops',
    updateChargingStops: 'Update charging stops',
    allowExcludedChargers: 'Allow skipped chargers',
    addAdapter: 'I carry a Type 2 adapter',
  },
  outdated: {
    title: 'These results are out of date',
    message: 'The trip or the vehicle has changed since.',
    planAgain: 'Plan again',
  },
} as const;
