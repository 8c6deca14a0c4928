import type { Translation } from '../../translation';
import type { catalog as source } from '../en/catalog';

export const catalog: Translation<typeof source> = {
  title: 'Modell wählen',
  search: 'Marke oder Modell suchen',
  filters: {
    all: 'Alle',
    scooter: 'Roller',
    motorcycle: 'Motorräder',
  },
  modelLabel: '{{name}}, {{figures}}, typische Reichweite {{range}}',
  footnote:
    'Reichweite und andere Angaben sind typische Werte. Du kannst sie nach der Auswahl ändern.',
  noMatch: {
    title: 'Kein Modell gefunden',
    message: 'Prüfe Schreibweise und Filter oder gib die Werte selbst ein.',
    action: 'Werte eingeben',
  },
};
