import type { Translation } from '../../translation';
import type { route as source } from '../en/route';

export const route: Translation<typeof source> = {
  status: {
    ok: 'OK',
    belowReserve: 'Unter Reserve',
    unreachable: 'Unerreichbar',
  },
  unnamedCharger: 'Ladestation',
  weatherUnavailable: 'Wetter nicht verfügbar',
  wind: {
    calm: 'Windstill',
    headwind: 'Gegenwind {{speed}}',
    tailwind: 'Rückenwind {{speed}}',
    neutral: 'Wind {{speed}}',
  },
  plannedAt: 'Geplant: {{day}}, {{time}}',
  attribution: 'Straßen und Ladestationen © OpenStreetMap-Mitwirkende. Wetter von Open-Meteo.com.',
};
