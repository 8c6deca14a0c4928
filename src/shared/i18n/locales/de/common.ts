import type { Translation } from '../../translation';
import type { common as source } from '../en/common';

export const common: Translation<typeof source> = {
  back: 'Zurück',
  cancel: 'Abbrechen',
  clear: 'Leeren',
  close: 'Schließen',
  delete: 'Löschen',
  done: 'Fertig',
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
    minutes: '{{minutes}} min',
    hoursAndMinutes: '{{hours}}:{{minutes}} h',
  },
  day: {
    yesterday: 'gestern',
    today: 'heute',
    tomorrow: 'morgen',
  },
  storage: {
    writeFailed:
      'Speichern auf diesem Handy fehlgeschlagen. Gib Speicher frei und versuche es erneut.',
    readFailed: 'Ein gespeicherter Eintrag ist nicht lesbar. Alles andere ist sicher.',
  },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message:
      'Arrivolt musste anhalten. Deine Fahrzeuge und Touren sind weiterhin auf diesem Handy.',
    restart: 'Neu starten',
  },
};
