import type { Translation } from '../../translation';
import type { planner as source } from '../en/planner';

export const planner: Translation<typeof source> = {
  plan: 'Planen',
  needsOrigin: 'Wähle zum Planen einen Startpunkt',
  needsStop: 'Füge zum Planen einen Stopp hinzu',
  emptyGarage: {
    title: 'Fahrzeug hinzufügen',
    message: 'Die Akkuprognose hängt von deinem Fahrzeug ab.',
    openGarage: 'Garage öffnen',
  },
  vehicle: {
    change: 'Fahrzeug wechseln: {{name}}',
    choose: 'Fahrzeug wählen',
    figures: '{{capacity}} · ca. {{range}}',
    deletedTitle: 'Das Fahrzeug dieser Tour wurde gelöscht',
    deletedMessage: 'Wähle ein anderes, um sie neu zu planen.',
  },
  newTrip: {
    action: 'Neue Tour',
    title: 'Neue Tour beginnen?',
    message: 'Nicht gespeicherte Stopps und Änderungen gehen verloren.',
    confirm: 'Neu beginnen',
  },
  origin: {
    choose: 'Startpunkt wählen',
    label: 'Start: {{place}}',
    locate: 'An meinem Standort starten',
    locating: 'Standort wird gesucht …',
  },
  stop: {
    label: 'Stopp {{number}}: {{place}}',
    add: 'Stopp hinzufügen',
    addReturn: 'Rückweg',
    remove: '{{place}} entfernen',
    reorder: '{{place}} verschieben',
    moveUp: 'Nach oben',
    moveDown: 'Nach unten',
    reordered: 'Reihenfolge geändert. Plane die Tour neu.',
    chargeTarget: 'Laden auf {{target}}',
  },
  chips: {
    startCharge: 'Startladung {{value}}',
    reserve: 'Reserve {{value}}',
    autoCharge: 'Ladestopps',
    noMotorways: 'Ohne Autobahn',
    allOptions: 'Touroptionen',
  },
  options: {
    alwaysAvoidsMotorways: 'Dieses Fahrzeug meidet sie immer',
    autoCharge: 'Ladestopps einplanen',
    autoChargeHint: 'Bevor du unter die Reserve fällst',
    skippedChargers_one: '{{count}} Ladestation ausgelassen',
    skippedChargers_other: '{{count}} Ladestationen ausgelassen',
    resetChargers: 'Zulassen',
  },
  departure: {
    title: 'Abfahrt',
    now: 'Jetzt',
    hint: 'Oder wähle eine Uhrzeit, dann gilt deren Wettervorhersage.',
    dayAndTime: '{{day}}, {{time}}',
  },
  stopCharging: {
    title: 'An meinem Stopp laden',
    hint: 'Wo kannst du laden? Eine Steckdose bei der Arbeit genügt.',
  },
  result: {
    title: 'Ziel: {{place}}',
    editedTrip: '{{name}} (geändert)',
    summary: '{{distance}} · Stand: {{day}}',
    outdated: 'Veraltet',
    notPlanned: 'Plane die Tour, um den Akkustand an jedem Stopp zu sehen',
    showEarlier: 'Letzte Ergebnisse',
  },
};
