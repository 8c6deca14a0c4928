import type { Translation } from '../../translation';
import type { settings as source } from '../en/settings';

export const settings: Translation<typeof source> = {
  accountHint: 'Accedi per sincronizzare. È facoltativo.',
  general: 'Generali',
  language: 'Lingua',
  units: 'Unità',
  unitSystems: {
    metric: 'Metriche',
    imperial: 'Imperiali',
  },
  newTrips: 'Nuovi viaggi',
  defaultReserve: 'Riserva predefinita',
  about: 'Informazioni',
};
