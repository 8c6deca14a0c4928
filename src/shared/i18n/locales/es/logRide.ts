import type { Translation } from '../../translation';
import type { logRide as source } from '../en/logRide';

export const logRide: Translation<typeof source> = {
  title: 'Anotar trayecto',
  heading: '¿Cómo fue en realidad?',
  intro:
    'Anota lo que marcaba el cuadro y las estimaciones de {{vehicle}} se ajustarán a tu forma de conducir.',
  stopTitle: 'Fuiste de {{origin}} a',
  stopEstimate: '{{distance}} · estimado {{arrival}}',
  laterStops: 'No se pueden anotar las paradas posteriores a una carga.',
  chargeTitle: 'Batería en el cuadro',
  fields: {
    startChargePct: 'Al salir',
    actualArrivalPct: 'Al llegar',
  },
  errors: {
    range: 'Escribe un número de {{min}} a {{max}}',
    aboveStart: 'No puede superar la carga inicial',
  },
  compare: 'Comparar con la estimación',
  understood: 'Entendido',
  unchanged: 'No se ha cambiado nada',
  declined: {
    usageTooLow: {
      title: 'Este trayecto es demasiado corto',
      message:
        'Gastó menos del {{minUsage}} de la batería y el redondeo del cuadro falsearía el resultado. Anota un trayecto más largo.',
    },
    outOfRange: {
      title: 'Estos valores no cuadran',
      message: 'El consumo quedaría fuera de {{min}}–{{max}}. Revisa la parada y los dos valores.',
    },
    alreadyAccurate: {
      title: 'La estimación era exacta',
      message: 'Los datos del vehículo ya coinciden con este trayecto: no hay nada que cambiar.',
    },
  },
  proposal: {
    title: '¿Actualizar {{vehicle}}?',
    message:
      'Descontando desnivel y clima, este trayecto da {{measured}}. Un solo trayecto puede engañar, así que los datos se ajustan a medio camino.',
    consumption: 'Consumo',
    highwayConsumption: 'En vías rápidas',
    change: '{{label}}: de {{current}} a {{proposed}}',
    confirm: 'Actualizar',
    updated: '{{vehicle}}: datos actualizados',
  },
  noVehicle: {
    action: 'Abrir Ruta',
    title: 'Se eliminó el vehículo de este viaje',
    message: 'Planifica el viaje con un vehículo de tu garaje y después anota el trayecto.',
  },
};
