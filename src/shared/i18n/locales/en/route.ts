export const route = {
  status: {
    ok: 'OK',
    belowReserve: 'Below reserve',
    unreachable: 'Unreachable',
  },
  unnamedCharger: 'Charging station',
  weatherUnavailable: 'Weather unavailable',
  wind: {
    calm: 'No wind',
    headwind: 'Headwind {{speed}}',
    tailwind: 'Tailwind {{speed}}',
    neutral: 'Wind {{speed}}',
  },
  plannedAt: 'Planned {{day}} at {{time}}',
  attribution: 'Roads and chargers © OpenStreetMap contributors. Weather by Open-Meteo.com.',
} as const;
