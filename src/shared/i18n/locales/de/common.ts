import type { Translation } from '../../translation';
import type { common as source } from '../en/common';

export const common: Translation<typeof source> = {
  back: 'Zurück',
  cancel: 'Abbrechen',
  clear: 'Leeren',
  close: 'Schließen',
  delete: 'Löschen',
  done: 'Fertig',
  next: 'Weiter',
  retry: 'Wiederholen',
  save: 'Speichern',
  offline: 'Offline — zum Planen brauchst du eine Verbindung',
  tabs: {
    Planner: 'Planer',
    Trips: 'Touren',
    Garage: 'Garage',
    Settings: 'Optionen',
  },
  duration: {
    minutes: '{{minutes}}\u00A0min',
    hoursAndMinutes: '{{hours}}:{{minutes}}\u00A0h',
  },
  day: {
    yesterday: 'gestern',
    today: 'heute',
    tomorrow: 'morgen',
  },
  discard: {
    title: 'Änderungen verwerfen?',
    message: 'Deine Eingaben sind noch nicht gespeichert.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
  storage: {
    notPersisted: {
      title: 'Nicht gespeichert',
      message:
        'Die Änderung kann beim Schließen der App verloren gehen. Gib Speicher frei und versuche es erneut.',
    },
    writeFailed:
      'Speichern fehlgeschlagen. Gib Speicher frei und versuche es erneut, sonst kann die Änderung verloren gehen.',
    readFailed: 'Ein gespeicherter Eintrag ist nicht lesbar. Alles andere ist sicher.',
  },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message:
      'Arrivolt wurde unerwartet beendet. Deine Fahrzeuge und Touren sind weiterhin auf diesem Handy.',
    restart: 'Neu starten',
  },
};
