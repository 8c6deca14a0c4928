export const tripDetail = {
  title: 'Trip details',
  totalTime: 'Total time',
  saveChanges: 'Save changes',
  leave: 'Leave {{time}}',
  arrive: 'Arrive {{time}}',
  dayAndTime: '{{day}}, {{time}}',
  pastDeparture: {
    title: 'Times and weather are out of date',
    message: 'They are for leaving {{day}} at {{time}}.',
  },
  waypoints: {
    origin: 'Start: {{place}}, battery {{charge}}',
    stop: 'Stop {{number}}: {{place}}, battery {{charge}}',
    charge: 'Charging stop: {{place}}, battery {{charge}}',
  },
  legLabel:
    'Ride {{distance}} in {{duration}}, using {{energy}} and climbing {{climb}}. {{weather}}',
  charging: {
    chargeTo: 'Charge to {{target}}',
    justEnough: 'Just enough: {{target}}',
    notNeeded: 'Ride on without charging',
    unknownPlug: 'Plug unknown',
    dwell: 'Charging time',
    finished: 'Ready {{time}}',
    chargeHere: 'Charge here',
    changeTarget: 'Change or remove',
    useAnother: 'Use another charger',
    useAnotherOffline: 'Go online to change charger',
  },
  timeline: 'Timeline',
  keepRoute: 'Keep this route',
  disclaimer:
    'Estimates are indicative: speed, temperature, wind, elevation, riding style, load, traffic and battery condition all matter. Check range, road access and charging options before leaving.',
  export: {
    action: 'Export route',
    failed: 'Couldn’t export the route. Try again.',
  },
} as const;
