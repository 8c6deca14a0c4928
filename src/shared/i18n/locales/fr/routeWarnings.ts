import type { Translation } from '../../translation';
import type { routeWarnings as source } from '../en/routeWarnings';

export const routeWarnings: Translation<typeof source> = {
  belowReserve: 'Arrivée avec {{arrival}}, réserve {{reserve}}',
  outOfRange: {
    title: '{{stop}} est hors de portée',
    shortfall: 'Il manque {{shortfall}}',
  },
  emptyOnClimb: {
    title: 'La batterie risque de se vider en montée',
    message: 'Elle est vide après {{distance}}, avant que la descente ne la recharge.',
  },
  charging: {
    notFound: 'Aucune borne à proximité',
    connectorMismatch: 'Les bornes proches exigent une autre prise : {{plugs}}',
    stopLimitExceeded: 'Il faut plus de {{maxStopCount}} arrêts de recharge. Divisez le trajet.',
    requestFailed: 'Impossible de chercher des bornes',
  },
  fixes: {
    raiseStartCharge: 'Partir avec {{charge}}',
    selectRoute: 'Voir un itinéraire faisable',
    addChargingStops: 'Ajouter des recharges',
    updateChargingStops: 'Recalculer les recharges',
    allowExcludedChargers: 'Rétablir les bornes exclues',
    addAdapter: 'J’ai un adaptateur Type 2',
  },
  outdated: {
    title: 'Ces résultats ne sont plus à jour',
    message: 'Le trajet ou le véhicule a changé depuis.',
    planAgain: 'Replanifier',
  },
};
