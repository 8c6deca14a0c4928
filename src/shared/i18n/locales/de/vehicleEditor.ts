import type { Translation } from '../../translation';
import type { vehicleEditor as source } from '../en/vehicleEditor';

export const vehicleEditor: Translation<typeof source> = {
  newTitle: 'Neues Fahrzeug',
  editTitle: 'Fahrzeug bearbeiten',
  type: 'Fahrzeugart',
  model: {
    custom: 'Eigenes Modell',
    customHint: 'Oder aus dem Katalog wählen',
    catalogHint: 'Typische Werte. Passe sie an dein Fahrzeug an.',
    clear: 'Zu eigenem Modell wechseln',
  },
  name: 'Name',
  namePlaceholder: 'Zum Beispiel Stadtroller',
  capacity: 'Nettokapazität',
  consumption: 'Verbrauch',
  mass: 'Gesamtgewicht',
  massHint: 'Mit dir und Gepäck',
  motorways: {
    title: 'Darf auf die Autobahn',
    tooSlow: 'Erst ab {{speed}} möglich',
    hint: 'Beachte die Regeln vor Ort',
  },
  highwayConsumption: 'Verbrauch bei {{speed}}',
  highwayConsumptionHint: 'Optional. Macht Schätzungen für Schnellstraßen realistisch.',
  charging: {
    title: 'Laden',
    anyAcPlug: 'Alle AC-Stecker',
    plugs: 'Passende Stecker, auch per Adapter',
    lastPlug: 'Behalte mindestens einen Stecker',
    power: 'Ladeleistung',
    powerHint: 'Bestimmt die Ladedauer. Der Wert steht auf deinem Ladegerät.',
  },
  errors: {
    nameMissing: 'Gib einen Namen ein',
    nameTooLong: 'Verwende höchstens {{max}} Zeichen',
    notNumber: 'Gib eine Zahl in {{unit}} ein',
    outOfRange: 'Gib {{min}}–{{max}} {{unit}} ein',
  },
  saved: 'Fahrzeug gespeichert',
};
