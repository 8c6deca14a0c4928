import type { Translation } from '../../translation';
import type { common as source } from '../en/common';

export const common: Translation<typeof source> = {
  back: 'Indietro',
  cancel: 'Annulla',
  clear: 'Cancella',
  close: 'Chiudi',
  delete: 'Elimina',
  done: 'Fatto',
  retry: 'Riprova',
  save: 'Salva',
  offline: 'Offline — per pianificare serve una connessione',
  tabs: {
    Planner: 'Pianifica',
    Trips: 'Viaggi',
    Garage: 'Garage',
    Settings: 'Opzioni',
  },
  duration: {
    minutes: '{{minutes}} min',
    hoursAndMinutes: '{{hours}} h {{minutes}}',
  },
  day: {
    yesterday: 'ieri',
    today: 'oggi',
    tomorrow: 'domani',
  },
  storage: {
    writeFailed: 'Impossibile salvare sul telefono. Libera spazio e riprova.',
    readFailed: 'Impossibile leggere un elemento salvato. Tutto il resto è al sicuro.',
  },
  crash: {
    title: 'Qualcosa è andato storto',
    message: 'Arrivolt si è interrotta. I tuoi veicoli e viaggi sono ancora su questo telefono.',
    restart: 'Riavvia',
  },
};
