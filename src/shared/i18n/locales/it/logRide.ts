import type { Translation } from '../../translation';
import type { logRide as source } from '../en/logRide';

export const logRide: Translation<typeof source> = {
  title: 'Registra giro',
  heading: 'Com’è andata davvero?',
  intro:
    'Inserisci i valori del cruscotto: le stime per {{vehicle}} si avvicineranno al tuo modo di guidare.',
  stopTitle: 'Il tuo giro da {{origin}} a',
  stopEstimate: '{{distance}} · stima {{arrival}}',
  laterStops: 'Le tappe dopo una ricarica non si possono registrare.',
  chargeTitle: 'Batteria sul cruscotto',
  fields: {
    startChargePct: 'Alla partenza',
    actualArrivalPct: 'All’arrivo',
  },
  errors: {
    range: 'Inserisci un numero da {{min}} a {{max}}',
    aboveStart: 'Non può superare la carica iniziale',
  },
  compare: 'Confronta con la stima',
  understood: 'Ho capito',
  unchanged: 'Nessuna modifica',
  declined: {
    usageTooLow: {
      title: 'Questo giro è troppo breve',
      message:
        'Ha usato meno del {{minUsage}} della batteria: l’arrotondamento del cruscotto falserebbe il risultato. Registra un giro più lungo.',
    },
    outOfRange: {
      title: 'Questi valori non tornano',
      message:
        'Il consumo sarebbe fuori dall’intervallo {{min}}–{{max}}. Controlla la tappa e i due valori.',
    },
    alreadyAccurate: {
      title: 'La stima era esatta',
      message: 'I dati del veicolo corrispondono già a questo giro: non c’è nulla da cambiare.',
    },
  },
  proposal: {
    title: 'Aggiornare {{vehicle}}?',
    message:
      'Al netto di dislivello e meteo, questo giro dà {{measured}}. Un solo giro può ingannare, quindi i dati si spostano a metà strada.',
    consumption: 'Consumo',
    highwayConsumption: 'Su strade veloci',
    change: '{{label}}: da {{current}} a {{proposed}}',
    confirm: 'Aggiorna',
    updated: '{{vehicle}}: dati aggiornati',
  },
  noVehicle: {
    action: 'Vai a Pianifica',
    title: 'Il veicolo di questo viaggio è stato eliminato',
    message: 'Pianifica il viaggio con un veicolo del tuo garage, poi registra il giro.',
  },
};
