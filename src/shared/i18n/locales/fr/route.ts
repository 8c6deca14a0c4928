import type { Translation } from '../../translation';
import type { route as source } from '../en/route';

export const route: Translation<typeof source> = {
  status: {
    ok: 'OK',
    belowReserve: 'Sous la réserve',
    unreachable: 'Hors de portée',
  },
  unnamedCharger: 'Borne de recharge',
  weatherUnavailable: 'Météo indisponible',
  wind: {
    calm: 'Pas de vent',
    headwind: 'Vent de face {{speed}}',
    tailwind: 'Vent arrière {{speed}}',
    neutral: 'Vent {{speed}}',
  },
  plannedAt: 'Planifié : {{day}}, {{time}}',
  attribution: 'Routes et bornes © contributeurs OpenStreetMap. Météo par Open-Meteo.com.',
};
