import type { Translation } from '../../translation';
import type { planner as source } from '../en/planner';

export const planner: Translation<typeof source> = {
  plan: 'Pianifica',
  needsOrigin: 'Scegli la partenza per pianificare',
  needsStop: 'Aggiungi una tappa per pianificare',
  emptyGarage: {
    title: 'Aggiungi un veicolo',
    message: 'Le stime della batteria dipendono dal tuo veicolo.',
    openGarage: 'Apri il garage',
  },
  vehicle: {
    change: 'Cambia veicolo: {{name}}',
    choose: 'Scegli un veicolo',
    figures: '{{capacity}} · circa {{range}}',
    deletedTitle: 'Il veicolo di questo viaggio è stato eliminato',
    deletedMessage: 'Scegline un altro per pianificarlo di nuovo.',
  },
  newTrip: {
    action: 'Nuovo viaggio',
    title: 'Iniziare un nuovo viaggio?',
    message: 'Le tappe e le modifiche non salvate andranno perse.',
    confirm: 'Inizia',
  },
  origin: {
    choose: 'Scegli la partenza',
    label: 'Partenza: {{place}}',
    locate: 'Parti dalla mia posizione',
    locating: 'Ricerca della posizione…',
  },
  stop: {
    label: 'Tappa {{number}}: {{place}}',
    add: 'Aggiungi tappa',
    addReturn: 'Ritorno',
    remove: 'Rimuovi {{place}}',
    reorder: 'Sposta {{place}}',
    moveUp: 'Sposta su',
    moveDown: 'Sposta giù',
    reordered: 'Ordine cambiato. Pianifica di nuovo.',
    chargeTarget: 'Ricarica al {{target}}',
  },
  chips: {
    startCharge: 'Carica iniziale {{value}}',
    reserve: 'Riserva {{value}}',
    autoCharge: 'Ricariche',
    noMotorways: 'Senza autostrade',
    allOptions: 'Opzioni del viaggio',
  },
  options: {
    alwaysAvoidsMotorways: 'Questo veicolo le evita sempre',
    autoCharge: 'Aggiungi soste di ricarica',
    autoChargeHint: 'Prima di scendere sotto la riserva',
    skippedChargers_one: '{{count}} colonnina esclusa',
    skippedChargers_other: '{{count}} colonnine escluse',
    resetChargers: 'Ripristina',
  },
  departure: {
    title: 'Partenza',
    now: 'Adesso',
    hint: 'Oppure scegli un orario: useremo il meteo previsto.',
    dayAndTime: '{{day}}, {{time}}',
  },
  stopCharging: {
    title: 'Ricarica in una tappa',
    hint: 'Dove puoi ricaricare? Basta una presa al lavoro.',
  },
  result: {
    title: 'Verso {{place}}',
    editedTrip: '{{name}} (modificato)',
    summary: '{{distance}} · pianificato {{day}}',
    outdated: 'Non aggiornato',
    notPlanned: 'Pianifica per vedere la batteria a ogni tappa',
    showEarlier: 'Risultati precedenti',
  },
};
