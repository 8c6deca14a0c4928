import type { Translation } from '../../translation';
import type { routeWarnings as source } from '../en/routeWarnings';

export const routeWarnings: Translation<typeof source> = {
  belowReserve: 'Llegas con un {{arrival}}, reserva del {{reserve}}',
  outOfRange: {
    title: '{{stop}} queda fuera de alcance',
    shortfall: 'Falta un {{shortfall}}',
  },
  emptyOnClimb: {
    title: 'La batería puede agotarse en una subida',
    message: 'Se agota tras {{distance}}, antes de que la bajada la recargue.',
  },
  charging: {
    notFound: 'No hay cargadores cerca',
    connectorMismatch: 'Los cargadores cercanos requieren otro enchufe: {{plugs}}',
    stopLimitExceeded: 'Hacen falta más de {{maxStopCount}} paradas de carga. Divide el viaje.',
    requestFailed: 'No se pudieron buscar cargadores',
  },
  fixes: {
    raiseStartCharge: 'Salir con un {{charge}}',
    selectRoute: 'Ver una ruta viable',
    addChargingStops: 'Añadir paradas de carga',
    updateChargingStops: 'Actualizar paradas de carga',
    allowExcludedChargers: 'Permitir cargadores descartados',
    addAdapter: 'Llevo un adaptador Tipo 2',
  },
  outdated: {
    title: 'Resultados desactualizados',
    message: 'El viaje o el vehículo ha cambiado.',
    planAgain: 'Planificar de nuevo',
  },
};
