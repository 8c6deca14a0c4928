import type { Translation } from '../../translation';
import type { catalog as source } from '../en/catalog';

export const catalog: Translation<typeof source> = {
  title: 'Scegli un modello',
  search: 'Cerca marca o modello',
  filters: {
    all: 'Tutti',
    scooter: 'Scooter',
    motorcycle: 'Moto',
  },
  modelLabel: '{{name}}, {{figures}}, autonomia tipica {{range}}',
  footnote:
    'Autonomia e altri dati sono valori tipici. Puoi modificarli dopo aver scelto un modello.',
  noMatch: {
    title: 'Nessun modello trovato',
    message: 'Controlla il testo e il filtro, oppure inserisci tu i dati del veicolo.',
    action: 'Inserisci i dati',
  },
};
