import type { Translation } from '../../translation';
import type { route as source } from '../en/route';

export const route: Translation<typeof source> = {
  status: {
    ok: 'OK',
    belowReserve: 'Sotto la riserva',
    unreachable: 'Irraggiungibile',
  },
  unnamedCharger: 'Colonnina',
  weatherUnavailable: 'Meteo non disponibile',
  wind: {
    calm: 'Vento assente',
    headwind: 'Vento contrario {{speed}}',
    tailwind: 'Vento a favore {{speed}}',
    neutral: 'Vento {{speed}}',
  },
  plannedAt: 'Pianificato: {{day}}, {{time}}',
  attribution: 'Strade e colonnine © contributori di OpenStreetMap. Meteo di Open-Meteo.com.',
};
