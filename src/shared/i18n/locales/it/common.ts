import type { Translation } from '../../translation';
import type { common as source } from '../en/common';

export const common: Translation<typeof source> = {
  back: 'Indietro',
  cancel: 'Annulla',
  clear: 'Cancella',
  close: 'Chiudi',
  delete: 'Elimina',
  done: 'Fatto',
  next: 'Avanti',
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
    minutes: '{{minutes}}\u00A0min',
    hoursAndMinutes: '{{hours}}\u00A0h\u00A0{{minutes}}',
  },
  day: {
    yesterday: 'ieri',
    today: 'oggi',
    tomorrow: 'domani',
  },
  discard: {
    title: 'Scartare le modifiche?',
    message: 'I dati inseriti non sono stati salvati.',
    confirm: 'Scarta',
    cancel: 'Continua a modificare',
  },
  storage: {
    notPersisted: {
      title: 'Impossibile salvare sul telefono',
      message: 'Chiudendo l’app potresti perdere la modifica. Libera spazio e riprova.',
    },
    writeFailed: 'Impossibile salvare. Libera spazio e riprova, o potresti perdere la modifica.',
    readFailed: 'Impossibile leggere un elemento salvato. Tutto il resto è al sicuro.',
  },
  crash: {
    title: 'Qualcosa è andato storto',
    message: 'Arrivolt si è interrotta. I tuoi veicoli e viaggi sono ancora su questo telefono.',
    restart: 'Riavvia',
  },
};
