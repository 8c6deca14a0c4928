import type { Translation } from '../../translation';
import type { settings as source } from '../en/settings';

export const settings: Translation<typeof source> = {
  accountHint: 'Optional: anmelden und synchronisieren.',
  general: 'Allgemein',
  language: 'Sprache',
  units: 'Einheiten',
  unitSystems: {
    metric: 'Metrisch',
    imperial: 'Imperial',
  },
  newTrips: 'Neue Touren',
  defaultReserve: 'Standardreserve',
  about: 'Über die App',
};
