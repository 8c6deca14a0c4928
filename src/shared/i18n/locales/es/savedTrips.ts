import type { Translation } from '../../translation';
import type { savedTrips as source } from '../en/savedTrips';

export const savedTrips: Translation<typeof source> = {
  arrives: 'Llegas con {{charge}}',
  dropsTo: 'Baja al {{charge}}',
  outdated: 'Desactualizado',
  vehicleDeleted: 'Necesita otro vehículo',
  notPlanned: 'Listo para planificar',
  actions: 'Acciones de {{name}}',
  empty: {
    title: 'Aún no hay viajes',
    message:
      'Guarda una ruta que te guste y tendrás aquí sus paradas y estimaciones, incluso sin conexión.',
    action: 'Planificar un viaje',
  },
};
