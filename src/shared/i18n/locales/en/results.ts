export const results = {
  loading: {
    routing: 'Finding routes…',
    conditions: 'Checking hills and weather…',
    charging: 'Choosing charging stops…',
    progress: '{{step}} of {{total}}',
  },
  tabLabel: 'Route {{number}}: {{duration}}, {{distance}}, {{arrival}} on arrival, {{status}}',
  noAlternative: 'No alternative route',
  gaugeLabel: 'Battery on arrival {{arrival}}, reserve {{reserve}}',
  arriveIn: 'Arrive in {{destination}}',
  runsOut: {
    metric: 'Battery runs out at km {{distance}}',
    imperial: 'Battery runs out at mile {{distance}}',
  },
  ridingOnly: '{{riding}} riding · no charging stop',
  ridingAndCharging_one: '{{riding}} riding · {{charging}} charging, {{count}} stop',
  ridingAndCharging_other: '{{riding}} riding · {{charging}} charging, {{count}} stops',
  statistics: {
    distance: 'Distance',
    energy: 'Energy',
    climb: 'Climb',
    descent: 'Descent',
  },
  chart: {
    title: 'Battery and elevation',
    summary:
      'Chart: over {{distance}} the battery goes from {{start}} to {{end}}. Lowest charge {{lowest}}, highest point {{peak}}.',
  },
  batteryChip: 'Start {{charge}}',
  batteryChipHint: 'Adjusts start charge and reserve',
  saveTrip: 'Save trip',
  saved: 'Saved',
  selectRoute: 'Select route',
} as const;
