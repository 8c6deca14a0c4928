import type { Translation } from '../../translation';
import type { placeSearch as source } from '../en/placeSearch';

export const placeSearch: Translation<typeof source> = {
  placeholder: {
    origin: 'Wo startest du?',
    stop: 'Wohin geht’s?',
  },
  searching: 'Suche läuft',
  locating: 'Ortung läuft …',
  chooseOnMap: 'Auf der Karte',
  attribution: '© OpenStreetMap-Mitwirkende',
  lookingUpName: 'Name wird gesucht …',
  unnamedPoint: 'Kein Name gefunden',
  firstUse: {
    title: 'Ort finden',
    message: 'Gib einen Ort, eine Adresse oder ein Geschäft ein oder füge Koordinaten ein.',
  },
  offline: {
    title: 'Die Suche braucht Internet',
    message: 'Deinen Standort oder einen Punkt auf der Karte kannst du trotzdem wählen.',
  },
  recent: {
    title: 'Letzte Orte',
    clear: 'Letzte Orte leeren',
    confirm: 'Liste leeren',
    confirmTitle: 'Liste der letzten Orte leeren?',
    confirmMessage: 'Deine Touren behalten ihre Stopps.',
  },
  noMatch: {
    title: 'Keine Orte gefunden',
    message: 'Prüfe die Schreibweise, ergänze die Stadt oder wähle den Ort auf der Karte.',
  },
  error: {
    title: 'Suche fehlgeschlagen',
    message: 'Der Suchdienst hat nicht geantwortet. Prüfe deine Verbindung.',
  },
  outOfRange: {
    title: 'Diese Koordinaten gibt es nicht',
    message: 'Zuerst kommt der Breitengrad (−90 bis 90), dann der Längengrad (−180 bis 180).',
  },
  picker: {
    hint: 'Schiebe die Karte unter den Pin',
    confirm: 'Diesen Ort wählen',
    emptyTitle: 'Noch kein Ort',
    emptyMessage: 'Verschiebe und zoome die Karte.',
  },
};
