import type { Translation } from '../../translation';
import type { savedTrips as source } from '../en/savedTrips';

export const savedTrips: Translation<typeof source> = {
  arrives: 'Llegas con {{charge}}',
  dropsTo: 'Baja al {{charge}}',
  outdated: 'Desactualizado',
  vehicleDeleted: 'Necesita otro vehículo',
  notPlanned: 'Listo para planificar',
  actions: 'Acciones de {{name}}',
  replaceDraft: {
    title: '¿Abrir «{{name}}»?',
    message: 'Sustituirá las paradas que aún no has guardado.',
    confirm: 'Abrir viaje',
  },
  empty: {
    title: 'Aún no hay viajes',
    message: 'Guarda un viaje y tendrás aquí sus paradas y estimaciones, incluso sin conexión.',
    action: 'Planificar un viaje',
  },
};
