import type { Translation } from '../../translation';
import type { tripActions as source } from '../en/tripActions';

export const tripActions: Translation<typeof source> = {
  name: {
    label: 'Nome del viaggio',
    oneWay: 'Da {{origin}} a {{destination}}',
    roundTrip: '{{destination}} e ritorno',
    required: 'Dai un nome al viaggio',
    tooLong: 'Usa al massimo {{max}} caratteri',
  },
  save: {
    title: 'Salva viaggio',
    message: 'Percorso e stime della batteria restano disponibili offline.',
    outdatedMessage: 'Il viaggio è cambiato. Pianificalo di nuovo per avere le stime offline.',
    update: 'Aggiorna “{{name}}”',
    asNew: 'Salva come nuovo viaggio',
    saved: 'Viaggio salvato',
    updated: 'Viaggio aggiornato',
  },
  rename: {
    title: 'Rinomina viaggio',
    renamed: 'Viaggio rinominato',
  },
  delete: {
    action: 'Elimina viaggio',
    title: 'Eliminare “{{name}}”?',
    message: 'Il viaggio e i risultati salvati verranno eliminati. Non potrai annullare.',
    deleted: 'Viaggio eliminato',
  },
  chargeTarget: {
    title: 'Ricarica a {{stop}}',
    message: 'C’è una presa in questa tappa? Imposta la carica con cui ripartirai.',
    target: 'Ricarica fino a',
    remove: 'Non ricaricare qui',
  },
};
