import type { Translation } from '../../translation';
import type { garage as source } from '../en/garage';

export const garage: Translation<typeof source> = {
  add: 'Neu',
  empty: {
    title: 'Füge dein erstes Fahrzeug hinzu',
    message: 'Wähle deinen Roller oder dein Motorrad und sieh, wie weit der Akku reicht.',
    action: 'Fahrzeug hinzufügen',
  },
  customModel: {
    scooter: 'Eigener Roller',
    motorcycle: 'Eigenes Motorrad',
  },
  activeModel: 'Aktiv · {{model}}',
  capacity: 'Kapazität',
  editHint: 'Öffnet das Fahrzeug zum Bearbeiten',
  activate: '{{name}} als aktiv festlegen',
  isActive: '{{name}} ist dein aktives Fahrzeug',
  menu: {
    open: 'Aktionen für {{name}}',
    activate: 'Als aktiv festlegen',
    edit: 'Bearbeiten',
  },
  deletion: {
    title: '{{name}} löschen?',
    nextVehicle: '{{name}} wird dein aktives Fahrzeug.',
    lastVehicle: 'Zum Planen musst du danach ein Fahrzeug hinzufügen.',
    trips_one: '{{count}} gespeicherte Tour braucht dann ein anderes Fahrzeug.',
    trips_other: '{{count}} gespeicherte Touren brauchen dann ein anderes Fahrzeug.',
    permanent: 'Das lässt sich nicht rückgängig machen.',
    done: 'Fahrzeug gelöscht',
  },
  firstTrip: {
    title: 'Startklar',
    message: 'Gib deine Stopps ein und sieh, wie viel Akku an jedem bleibt.',
    action: 'Tour planen',
  },
};
