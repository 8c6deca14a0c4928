import type { Translation } from '../../translation';
import type { logRide as source } from '../en/logRide';

export const logRide: Translation<typeof source> = {
  title: 'Fahrt erfassen',
  heading: 'Wie lief es wirklich?',
  intro:
    'Trag die Werte vom Display ein, damit die Schätzungen für {{vehicle}} besser zu dir passen.',
  stopTitle: 'Deine Fahrt von {{origin}} nach',
  stopEstimate: '{{distance}} · geschätzt {{arrival}}',
  laterStops: 'Stopps nach dem Laden lassen sich nicht erfassen.',
  chargeTitle: 'Akkustand im Display',
  fields: {
    startChargePct: 'Bei der Abfahrt',
    actualArrivalPct: 'Bei der Ankunft',
  },
  errors: {
    range: 'Gib {{min}} bis {{max}} ein',
    aboveStart: 'Darf nicht über der Startladung liegen',
  },
  compare: 'Mit Schätzung vergleichen',
  understood: 'Verstanden',
  unchanged: 'Nichts wurde geändert',
  declined: {
    usageTooLow: {
      title: 'Diese Fahrt ist zu kurz',
      message:
        'Sie hat weniger als {{minUsage}} des Akkus verbraucht. Die gerundete Anzeige würde das Ergebnis verfälschen. Erfasse eine längere Fahrt.',
    },
    outOfRange: {
      title: 'Diese Werte passen nicht zur Fahrt',
      message:
        'Der Verbrauch läge außerhalb von {{min}}–{{max}}. Prüfe den Stopp und beide Akkustände.',
    },
    alreadyAccurate: {
      title: 'Die Schätzung hat gestimmt',
      message: 'Die Fahrzeugwerte passen schon zu dieser Fahrt. Es gibt nichts zu ändern.',
    },
  },
  proposal: {
    title: '{{vehicle}} anpassen?',
    message:
      'Ohne Steigung und Wetter ergibt diese Fahrt {{measured}}. Eine Fahrt kann täuschen, daher zählt sie nur zur Hälfte.',
    consumption: 'Verbrauch',
    highwayConsumption: 'Auf Schnellstraßen',
    change: '{{label}}: von {{current}} auf {{proposed}}',
    confirm: 'Anpassen',
    updated: '{{vehicle}} angepasst',
  },
  noVehicle: {
    action: 'Planer öffnen',
    title: 'Das Fahrzeug dieser Tour wurde gelöscht',
    message: 'Plane die Tour mit einem Fahrzeug aus deiner Garage und erfasse dann die Fahrt.',
  },
};
