import type { Translation } from '../../translation';
import type { route as source } from '../en/route';

export const route: Translation<typeof source> = {
  status: {
    ok: 'OK',
    belowReserve: 'Bajo la reserva',
    unreachable: 'Inalcanzable',
  },
  unnamedCharger: 'Cargador',
  weatherUnavailable: 'Sin datos meteorológicos',
  wind: {
    calm: 'Sin viento',
    headwind: 'Viento en contra {{speed}}',
    tailwind: 'Viento a favor {{speed}}',
    neutral: 'Viento {{speed}}',
  },
  plannedAt: 'Planificado: {{day}}, {{time}}',
  attribution:
    'Carreteras y cargadores © colaboradores de OpenStreetMap. Meteorología de Open-Meteo.com.',
};
