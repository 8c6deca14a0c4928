import type { Translation } from '../../translation';
import type { settings as source } from '../en/settings';

export const settings: Translation<typeof source> = {
  accountHint: 'Connectez-vous pour synchroniser. C’est facultatif.',
  general: 'Général',
  language: 'Langue',
  units: 'Unités',
  unitSystems: {
    metric: 'Métriques',
    imperial: 'Impériales',
  },
  newTrips: 'Nouveaux trajets',
  defaultReserve: 'Réserve par défaut',
  about: 'À propos',
};
