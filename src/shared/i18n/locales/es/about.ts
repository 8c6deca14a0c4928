import type { Translation } from '../../translation';
import type { about as source } from '../en/about';

export const about: Translation<typeof source> = {
  estimates: {
    title: 'Cómo se estima',
    intro:
      'Arrivolt calcula la energía de cada tramo del viaje y, con ella, la batería que queda en cada parada.',
    factors: 'Qué se tiene en cuenta',
    distance: {
      title: 'Distancia',
      message:
        'Se parte del consumo de tu vehículo por la distancia. Los ferris no gastan batería.',
    },
    hills: {
      title: 'Desniveles',
      message: 'Cuanto más peso, más gasta una subida. La bajada solo devuelve una pequeña parte.',
    },
    cold: {
      title: 'Frío',
      message:
        'Por debajo de {{temperature}}, el consumo sube con cada grado, hasta un {{increase}}.',
    },
    wind: {
      title: 'Viento',
      message:
        'El viento en contra suma hasta un {{increase}} y a favor ahorra hasta un {{decrease}}. Sin previsión, no cuentan ni el frío ni el viento.',
    },
    speed: {
      title: 'Vías rápidas',
      message:
        'Por encima de {{baseSpeed}}, el consumo crece con la velocidad, si tu vehículo tiene un dato para {{highwaySpeed}}.',
    },
    charging: {
      title: 'Paradas de carga',
      message:
        'Una parada automática carga hasta el {{target}}. Su duración depende de tu potencia de carga.',
    },
    statusTitle: 'Qué significa el estado',
    status: {
      ok: 'Llegas a cada parada al menos con tu reserva.',
      belowReserve: 'Llegas, pero con menos de tu reserva en alguna parada.',
      unreachable: 'La batería se agota antes de una de tus paradas.',
    },
    accuracy: 'Precisión',
    limits: {
      title: 'Las estimaciones son orientativas',
      message:
        'La velocidad, la temperatura, el viento, el desnivel, la conducción, la carga, el tráfico y el estado de la batería influyen en el consumo real. Comprueba la autonomía, los accesos y dónde cargar antes de salir.',
    },
    calibration: {
      title: 'Hazlas más precisas',
      message:
        'Tras un viaje, registra con cuánta carga llegaste. Arrivolt te propondrá un consumo acorde con tu conducción.',
    },
  },
  sources: {
    title: 'Fuentes de datos',
    intro:
      'Arrivolt planifica con datos abiertos. Pueden estar incompletos o desfasados, así que mandan siempre las señales.',
    routeData: 'A lo largo de tu ruta',
    roads: {
      title: 'Carreteras, lugares y cargadores',
      message: '© colaboradores de OpenStreetMap, con licencia Open Database (ODbL).',
    },
    weather: {
      title: 'Tiempo',
      message:
        'Datos meteorológicos de Open-Meteo.com, con licencia CC BY 4.0, promediados por tramo.',
    },
    elevation: {
      title: 'Altitud',
      message: 'Modelos abiertos del terreno, suavizados a lo largo de la vía.',
    },
    map: {
      title: 'Mapa',
      message: 'Google Maps dibuja el mapa, pero no aporta la búsqueda ni las rutas.',
    },
    appData: 'En la app',
    catalog: {
      title: 'Catálogo de vehículos',
      message:
        'Valores típicos, en su mayoría derivados de datos publicados. No se han cotejado con las fichas de los fabricantes, así que compáralos con tu vehículo.',
    },
    translations: {
      title: 'Traducciones',
      message: 'Las traducciones son automáticas y pueden contener errores.',
    },
    linkFailed: 'No se pudo abrir el enlace',
  },
};
