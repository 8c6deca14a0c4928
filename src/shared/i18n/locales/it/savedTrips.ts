import type { Translation } from '../../translation';
import type { savedTrips as source } from '../en/savedTrips';

export const savedTrips: Translation<typeof source> = {
  arrives: 'Arrivi con {{charge}}',
  dropsTo: 'Scende a {{charge}}',
  outdated: 'Da aggiornare',
  vehicleDeleted: 'Serve un altro veicolo',
  notPlanned: 'Da pianificare',
  actions: 'Azioni per {{name}}',
  empty: {
    title: 'Nessun viaggio salvato',
    message:
      'Salva un percorso che ti piace: ritroverai qui tappe e stime della batteria, anche senza connessione.',
    action: 'Pianifica un viaggio',
  },
};
