import type { Translation } from '../../translation';
import type { routeWarnings as source } from '../en/routeWarnings';

export const routeWarnings: Translation<typeof source> = {
  belowReserve: 'Arrivi con {{arrival}}, riserva {{reserve}}',
  outOfRange: {
    title: '{{stop}} è fuori portata',
    shortfall: 'Carica mancante: {{shortfall}}',
  },
  emptyOnClimb: {
    title: 'La batteria può esaurirsi in salita',
    message: 'Si scarica dopo {{distance}}, prima che la discesa la ricarichi.',
  },
  charging: {
    notFound: 'Nessuna colonnina nelle vicinanze',
    connectorMismatch: 'Le colonnine vicine richiedono un’altra presa: {{plugs}}',
    stopLimitExceeded:
      'Servono più di {{maxStopCount}} soste di ricarica. Dividi il viaggio in più parti.',
    requestFailed: 'Impossibile cercare le soste di ricarica',
  },
  fixes: {
    raiseStartCharge: 'Parti con {{charge}}',
    selectRoute: 'Mostra un percorso fattibile',
    addChargingStops: 'Aggiungi soste di ricarica',
    updateChargingStops: 'Aggiorna le soste di ricarica',
    allowExcludedChargers: 'Ripristina le colonnine escluse',
    addAdapter: 'Ho un adattatore Tipo 2',
  },
  outdated: {
    title: 'Risultati non aggiornati',
    message: 'Nel frattempo il viaggio o il veicolo è cambiato.',
    planAgain: 'Ripianifica',
  },
};
