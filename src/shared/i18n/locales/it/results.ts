import type { Translation } from '../../translation';
import type { results as source } from '../en/results';

export const results: Translation<typeof source> = {
  loading: {
    routing: 'Cerco i percorsi…',
    conditions: 'Controllo salite e meteo…',
    charging: 'Scelgo le soste di ricarica…',
    progress: '{{step}} di {{total}}',
  },
  tabLabel: 'Percorso {{number}}: {{duration}}, {{distance}}, {{arrival}} all’arrivo, {{status}}',
  noAlternative: 'Nessuna alternativa',
  gaugeLabel: 'Batteria all’arrivo {{arrival}}, riserva {{reserve}}',
  arriveIn: 'Arrivo a {{destination}}',
  runsOut: {
    metric: 'Batteria scarica al km {{distance}}',
    imperial: 'Batteria scarica al miglio {{distance}}',
  },
  ridingOnly: '{{riding}} di guida · nessuna ricarica',
  ridingAndCharging_one: '{{riding}} di guida · {{charging}} di ricarica, {{count}} sosta',
  ridingAndCharging_other: '{{riding}} di guida · {{charging}} di ricarica, {{count}} soste',
  statistics: {
    distance: 'Distanza',
    energy: 'Energia',
    climb: 'Salita',
    descent: 'Discesa',
  },
  chart: {
    title: 'Batteria e altitudine',
    summary:
      'Grafico: in {{distance}} la batteria passa da {{start}} a {{end}}. Carica minima {{lowest}}, punto più alto {{peak}}.',
  },
  batteryChip: 'Partenza {{charge}}',
  batteryChipHint: 'Regola carica iniziale e riserva',
  saveTrip: 'Salva',
  saved: 'Salvato',
  selectRoute: 'Scegli percorso',
};
