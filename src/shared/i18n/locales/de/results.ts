import type { Translation } from '../../translation';
import type { results as source } from '../en/results';

export const results: Translation<typeof source> = {
  loading: {
    routing: 'Suche Routen…',
    conditions: 'Prüfe Steigung und Wetter…',
    charging: 'Wähle Ladestopps…',
    progress: '{{step}} von {{total}}',
  },
  tabLabel: 'Route {{number}}: {{duration}}, {{distance}}, {{arrival}} bei Ankunft, {{status}}',
  noAlternative: 'Keine Alternative',
  gaugeLabel: 'Akku bei Ankunft {{arrival}}, Reserve {{reserve}}',
  arriveIn: 'Ankunft in {{destination}}',
  runsOut: {
    metric: 'Akku leer bei km {{distance}}',
    imperial: 'Akku leer bei Meile {{distance}}',
  },
  ridingOnly: '{{riding}} Fahrt · kein Ladestopp',
  ridingAndCharging_one: '{{riding}} Fahrt · {{charging}} Laden, {{count}} Stopp',
  ridingAndCharging_other: '{{riding}} Fahrt · {{charging}} Laden, {{count}} Stopps',
  statistics: {
    distance: 'Strecke',
    energy: 'Energie',
    climb: 'Anstieg',
    descent: 'Abstieg',
  },
  chart: {
    title: 'Akku und Höhe',
    summary:
      'Diagramm: Auf {{distance}} geht der Akku von {{start}} auf {{end}}. Niedrigster Stand {{lowest}}, höchster Punkt {{peak}}.',
  },
  batteryChip: 'Start {{charge}}',
  batteryChipHint: 'Ändert Startladung und Reserve',
  saveTrip: 'Speichern',
  saved: 'Gespeichert',
  selectRoute: 'Route wählen',
};
