import type { Translation } from '../../translation';
import type { tripDetail as source } from '../en/tripDetail';

export const tripDetail: Translation<typeof source> = {
  title: 'Detalle del viaje',
  totalTime: 'Tiempo total',
  saveChanges: 'Guardar cambios',
  leave: 'Salida {{time}}',
  arrive: 'Llegada {{time}}',
  dayAndTime: '{{day}}, {{time}}',
  pastDeparture: {
    title: 'Horario y previsión desactualizados',
    message: 'Salida prevista: {{day}}, {{time}}',
  },
  waypoints: {
    origin: 'Salida: {{place}}, batería {{charge}}',
    stop: 'Parada {{number}}: {{place}}, batería {{charge}}',
    charge: 'Parada de carga: {{place}}, batería {{charge}}',
  },
  legLabel:
    'Recorre {{distance}} en {{duration}}, con {{energy}} de consumo y {{climb}} de subida. {{weather}}',
  charging: {
    chargeTo: 'Cargar al {{target}}',
    justEnough: 'Lo justo: {{target}}',
    notNeeded: 'Seguir sin cargar',
    unknownPlug: 'Enchufe desconocido',
    dwell: 'Tiempo de carga',
    finished: 'Fin de carga {{time}}',
    chargeHere: 'Cargar aquí',
    changeTarget: 'Cambiar o quitar',
    useAnother: 'Usar otro cargador',
    useAnotherOffline: 'Conéctate para cambiar de cargador',
  },
  timeline: 'Recorrido',
  keepRoute: 'Mantener esta ruta',
  disclaimer:
    'Las estimaciones son orientativas: influyen velocidad, temperatura, viento, desnivel, conducción, peso, tráfico y estado de la batería. Comprueba autonomía, accesos y puntos de carga antes de salir.',
  export: {
    action: 'Exportar',
    failed: 'No se pudo exportar la ruta. Inténtalo de nuevo.',
  },
};
