import type { Translation } from '../../translation';
import type { savedTrips as source } from '../en/savedTrips';

export const savedTrips: Translation<typeof source> = {
  arrives: 'Arrivi con {{charge}}',
  dropsTo: 'Scende a {{charge}}',
  outdated: 'Da aggiornare',
  vehicleDeleted: 'Serve un altro veicolo',
  notPlanned: 'Da pianificare',
  actions: 'Azioni per {{name}}',
  replaceDraft: {
    title: 'Aprire “{{name}}”?',
    message: 'Sostituirà le tappe non salvate che stai pianificando.',
    confirm: 'Apri viaggio',
  },
  empty: {
    title: 'Nessun viaggio salvato',
    message: 'Salva un viaggio per ritrovare qui tappe e stime della batteria, anche offline.',
    action: 'Pianifica un viaggio',
  },
};
