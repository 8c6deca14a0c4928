import type { Translation } from '../../translation';
import type { settings as source } from '../en/settings';

export const settings: Translation<typeof source> = {
  accountHint: 'Inicia sesión para sincronizar. Es opcional.',
  general: 'General',
  language: 'Idioma',
  units: 'Unidades',
  unitSystems: {
    metric: 'Métricas',
    imperial: 'Imperiales',
  },
  newTrips: 'Nuevos viajes',
  defaultReserve: 'Reserva predeterminada',
  about: 'Acerca de',
};
