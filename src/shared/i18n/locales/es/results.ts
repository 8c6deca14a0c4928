import type { Translation } from '../../translation';
import type { results as source } from '../en/results';

export const results: Translation<typeof source> = {
  loading: {
    routing: 'Buscando rutas…',
    conditions: 'Revisando desnivel y clima…',
    charging: 'Eligiendo paradas de carga…',
    progress: '{{step}} de {{total}}',
  },
  tabLabel: 'Ruta {{number}}: {{duration}}, {{distance}}, {{arrival}} al llegar, {{status}}',
  noAlternative: 'Sin alternativas',
  gaugeLabel: 'Batería al llegar {{arrival}}, reserva {{reserve}}',
  arriveIn: 'Llegada a {{destination}}',
  runsOut: {
    metric: 'La batería se agota en el km {{distance}}',
    imperial: 'La batería se agota en la milla {{distance}}',
  },
  ridingOnly: '{{riding}} de marcha · sin cargar',
  ridingAndCharging_one: '{{riding}} de marcha · {{charging}} de carga, {{count}} parada',
  ridingAndCharging_other: '{{riding}} de marcha · {{charging}} de carga, {{count}} paradas',
  statistics: {
    distance: 'Distancia',
    energy: 'Energía',
    climb: 'Subida',
    descent: 'Bajada',
  },
  chart: {
    title: 'Batería y altitud',
    summary:
      'Gráfico: en {{distance}} la batería pasa de {{start}} a {{end}}. Carga mínima {{lowest}}, punto más alto {{peak}}.',
  },
  batteryChip: 'Salida {{charge}}',
  batteryChipHint: 'Ajusta la carga inicial y la reserva',
  saveTrip: 'Guardar',
  saved: 'Guardado',
  selectRoute: 'Elegir ruta',
};
