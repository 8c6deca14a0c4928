import type { Translation } from '../../translation';
import type { planning as source } from '../en/planning';

export const planning: Translation<typeof source> = {
  startCharge: 'Carga inicial',
  reserve: 'Reserva',
  avoidMotorways: 'Evitar autopistas',
  currentLocation: 'Ubicación actual',
  waypointError: {
    repeatedWaypoint: 'El mismo lugar no puede aparecer dos veces seguidas.',
    tooManyStops: 'Un viaje puede tener hasta 10 paradas.',
  },
  location: {
    openSettings: 'Abrir ajustes',
    denied: {
      title: 'Acceso a la ubicación desactivado',
      message: 'Busca el lugar o permite el acceso en los ajustes del teléfono.',
    },
    unavailable: {
      title: 'No se encontró tu ubicación',
      message: 'Comprueba que la ubicación esté activada o busca el lugar.',
    },
  },
  error: {
    title: 'No se pudo planificar la ruta',
    timeout: 'El servicio de rutas tardó demasiado en responder.',
    networkError: 'No se pudo contactar con el servicio de rutas. Revisa tu conexión.',
    rateLimited: 'Demasiadas solicitudes en poco tiempo. Espera un minuto y reinténtalo.',
    serviceError: 'El servicio de rutas tiene un problema. Reinténtalo en un momento.',
    noRoute: 'Ninguna vía apta para tu vehículo lleva de {{from}} a {{to}}.',
    routeTooLong:
      'El viaje se alarga demasiado entre {{from}} y {{to}}. Divídelo en tramos más cortos.',
    noRoadNearby: '{{place}} está demasiado lejos de una carretera. Elige un lugar más accesible.',
  },
};
