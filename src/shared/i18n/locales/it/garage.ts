import type { Translation } from '../../translation';
import type { garage as source } from '../en/garage';

export const garage: Translation<typeof source> = {
  add: 'Aggiungi',
  empty: {
    title: 'Aggiungi il tuo primo veicolo',
    message: 'Scegli il tuo scooter o la tua moto e scopri fin dove ti porta la batteria.',
    action: 'Aggiungi veicolo',
  },
  customModel: {
    scooter: 'Scooter personalizzato',
    motorcycle: 'Moto personalizzata',
  },
  activeModel: 'Attivo · {{model}}',
  capacity: 'Capacità',
  editHint: 'Apre il veicolo per modificarlo',
  activate: 'Imposta {{name}} come veicolo attivo',
  isActive: '{{name}} è il tuo veicolo attivo',
  menu: {
    open: 'Azioni per {{name}}',
    activate: 'Imposta come attivo',
    edit: 'Modifica',
  },
  deletion: {
    title: 'Eliminare {{name}}?',
    nextVehicle: '{{name}} diventerà il tuo veicolo attivo.',
    lastVehicle: 'Dovrai aggiungere un veicolo per pianificare di nuovo.',
    trips_one: '{{count}} viaggio salvato richiederà un altro veicolo.',
    trips_other: '{{count}} viaggi salvati richiederanno un altro veicolo.',
    permanent: 'L’operazione non può essere annullata.',
    done: 'Veicolo eliminato',
  },
  firstTrip: {
    title: 'Tutto pronto',
    message: 'Inserisci le tappe e scopri quanta batteria resta a ognuna.',
    action: 'Pianifica un viaggio',
  },
};
