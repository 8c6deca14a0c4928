import type { Translation } from '../../translation';
import type { map as source } from '../en/map';

export const map: Translation<typeof source> = {
  origin: 'Départ sur la carte : {{name}}',
  stop: 'Étape {{number}} sur la carte : {{name}}',
  charge: 'Arrêt de recharge sur la carte : {{name}}',
  reserve: {
    caption: 'Réserve',
    label: 'Réserve atteinte après {{distance}}',
  },
  empty: {
    caption: 'Batterie vide',
    label: 'Batterie vide après {{distance}}',
  },
  cursor: 'Position après {{distance}}',
  showRoute: 'Afficher l’itinéraire {{number}}',
  showTrip: 'Afficher tout le trajet',
  resizeSheet: 'Agrandir ou réduire le panneau',
};
