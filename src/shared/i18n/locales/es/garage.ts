import type { Translation } from '../../translation';
import type { garage as source } from '../en/garage';

export const garage: Translation<typeof source> = {
  add: 'Añadir',
  empty: {
    title: 'Añade tu primer vehículo',
    message: 'Elige tu scooter o tu moto y descubre hasta dónde te lleva su batería.',
    action: 'Añadir vehículo',
  },
  customModel: {
    scooter: 'Scooter personalizado',
    motorcycle: 'Moto personalizada',
  },
  activeModel: 'Activo · {{model}}',
  capacity: 'Capacidad',
  editHint: 'Abre el vehículo para editarlo',
  activate: 'Usar {{name}} como vehículo activo',
  isActive: '{{name}} es tu vehículo activo',
  menu: {
    open: 'Acciones de {{name}}',
    activate: 'Usar como activo',
    edit: 'Editar',
  },
  deletion: {
    title: '¿Eliminar {{name}}?',
    nextVehicle: '{{name}} pasará a ser tu vehículo activo.',
    lastVehicle: 'Tendrás que añadir un vehículo para volver a planificar.',
    trips_one: '{{count}} viaje guardado pedirá otro vehículo.',
    trips_other: '{{count}} viajes guardados pedirán otro vehículo.',
    permanent: 'Esta acción no se puede deshacer.',
    done: 'Vehículo eliminado',
  },
  firstTrip: {
    title: 'Todo listo',
    message: 'Añade tus paradas y mira cuánta batería queda en cada una.',
    action: 'Planificar un viaje',
  },
};
