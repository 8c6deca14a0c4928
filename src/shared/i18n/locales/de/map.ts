import type { Translation } from '../../translation';
import type { map as source } from '../en/map';

export const map: Translation<typeof source> = {
  origin: 'Start auf der Karte: {{name}}',
  stop: 'Stopp {{number}} auf der Karte: {{name}}',
  charge: 'Ladestopp auf der Karte: {{name}}',
  reserve: {
    caption: 'Reserve',
    label: 'Reserve erreicht nach {{distance}}',
  },
  empty: {
    caption: 'Akku leer',
    label: 'Akku leer nach {{distance}}',
  },
  cursor: 'Position nach {{distance}}',
  showRoute: 'Route {{number}} anzeigen',
  showTrip: 'Ganze Tour anzeigen',
  resizeSheet: 'Bereich ein- oder ausklappen',
};
