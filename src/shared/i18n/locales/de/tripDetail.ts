import type { Translation } from '../../translation';
import type { tripDetail as source } from '../en/tripDetail';

export const tripDetail: Translation<typeof source> = {
  title: 'Tourdetails',
  totalTime: 'Gesamtzeit',
  saveChanges: 'Speichern',
  leave: 'Abfahrt {{time}}',
  arrive: 'Ankunft {{time}}',
  dayAndTime: '{{day}}, {{time}}',
  pastDeparture: {
    title: 'Zeiten und Wetter sind veraltet',
    message: 'Geplante Abfahrt: {{day}}, {{time}}',
  },
  waypoints: {
    origin: 'Start: {{place}}, Akku {{charge}}',
    stop: 'Stopp {{number}}: {{place}}, Akku {{charge}}',
    charge: 'Ladestopp: {{place}}, Akku {{charge}}',
  },
  legLabel:
    '{{distance}} in {{duration}}, mit {{energy}} Verbrauch und {{climb}} Anstieg. {{weather}}',
  charging: {
    chargeTo: 'Auf {{target}} laden',
    justEnough: 'Gerade genug: {{target}}',
    notNeeded: 'Ohne Laden weiterfahren',
    unknownPlug: 'Stecker unbekannt',
    dwell: 'Ladezeit',
    finished: 'Fertig {{time}}',
    chargeHere: 'Hier laden',
    changeTarget: 'Ändern oder entfernen',
    useAnother: 'Andere Ladestation',
    useAnotherOffline: 'Zum Wechseln online gehen',
  },
  timeline: 'Verlauf',
  keepRoute: 'Diese Route behalten',
  disclaimer:
    'Schätzungen sind Richtwerte: Tempo, Temperatur, Wind, Steigung, Fahrstil, Last, Verkehr und Akkuzustand zählen. Prüfe vor der Fahrt Reichweite, Zufahrten und Ladeoptionen.',
  export: {
    action: 'Exportieren',
    failed: 'Die Route ließ sich nicht exportieren. Versuch es noch einmal.',
  },
};
