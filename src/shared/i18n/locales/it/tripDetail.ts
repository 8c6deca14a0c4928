import type { Translation } from '../../translation';
import type { tripDetail as source } from '../en/tripDetail';

export const tripDetail: Translation<typeof source> = {
  title: 'Dettagli viaggio',
  totalTime: 'Tempo totale',
  saveChanges: 'Salva modifiche',
  leave: 'Partenza {{time}}',
  arrive: 'Arrivo {{time}}',
  dayAndTime: '{{day}}, {{time}}',
  pastDeparture: {
    title: 'Orari e meteo non aggiornati',
    message: 'Partenza prevista: {{day}}, {{time}}',
  },
  waypoints: {
    origin: 'Partenza: {{place}}, batteria {{charge}}',
    stop: 'Tappa {{number}}: {{place}}, batteria {{charge}}',
    charge: 'Sosta di ricarica: {{place}}, batteria {{charge}}',
  },
  legLabel:
    'Percorri {{distance}} in {{duration}}, con {{energy}} di consumo e {{climb}} di salita. {{weather}}',
  charging: {
    chargeTo: 'Ricarica fino a {{target}}',
    justEnough: 'Quanto basta: {{target}}',
    notNeeded: 'Prosegui senza ricaricare',
    unknownPlug: 'Presa sconosciuta',
    dwell: 'Tempo di ricarica',
    finished: 'Fine ricarica {{time}}',
    chargeHere: 'Ricarica qui',
    changeTarget: 'Modifica o rimuovi',
    useAnother: 'Usa un’altra colonnina',
    useAnotherOffline: 'Vai online per cambiare colonnina',
  },
  timeline: 'Tappe',
  keepRoute: 'Tieni questo percorso',
  disclaimer:
    'Le stime sono indicative: incidono velocità, temperatura, vento, dislivello, stile di guida, carico, traffico e stato della batteria. Verifica autonomia, accesso alle strade e ricarica prima di partire.',
  export: {
    action: 'Esporta',
    failed: 'Impossibile esportare il percorso. Riprova.',
  },
};
