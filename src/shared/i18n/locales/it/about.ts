import type { Translation } from '../../translation';
import type { about as source } from '../en/about';

export const about: Translation<typeof source> = {
  estimates: {
    title: 'Come funzionano le stime',
    intro:
      'Arrivolt calcola l’energia di ogni tratta del viaggio e, da questa, la batteria che resta a ogni tappa.',
    factors: 'Cosa conta',
    distance: {
      title: 'Distanza',
      message:
        'Si parte dal consumo del veicolo moltiplicato per la distanza. I traghetti non consumano batteria.',
    },
    hills: {
      title: 'Salite e discese',
      message:
        'Più peso porti, più la salita consuma. La discesa ne restituisce solo una piccola parte.',
    },
    cold: {
      title: 'Freddo',
      message: 'Sotto i {{temperature}} il consumo sale a ogni grado, fino al {{increase}} in più.',
    },
    wind: {
      title: 'Vento',
      message:
        'Il vento contrario aggiunge fino al {{increase}}, quello a favore toglie fino al {{decrease}}. Senza previsioni, freddo e vento non contano.',
    },
    speed: {
      title: 'Strade veloci',
      message:
        'Oltre i {{baseSpeed}} il consumo cresce con la velocità, se il veicolo ha un valore per i {{highwaySpeed}}.',
    },
    charging: {
      title: 'Soste di ricarica',
      message:
        'Una sosta automatica ha come obiettivo {{target}}. La durata dipende dalla tua potenza di ricarica.',
    },
    statusTitle: 'Cosa indica lo stato',
    status: {
      ok: 'Arrivi a ogni tappa almeno con la tua riserva.',
      belowReserve: 'Arrivi, ma in almeno una tappa sei sotto la riserva.',
      unreachable: 'La batteria si esaurisce prima di una tappa.',
    },
    accuracy: 'Precisione',
    limits: {
      title: 'Le stime sono indicative',
      message:
        'Velocità, temperatura, vento, dislivello, stile di guida, carico, traffico e stato della batteria influiscono sul consumo reale. Prima di partire verifica autonomia, accesso alle strade e punti di ricarica.',
    },
    calibration: {
      title: 'Rendile più precise',
      message:
        'Dopo un viaggio registra la carica all’arrivo. Arrivolt ti proporrà un consumo adatto alla tua guida.',
    },
  },
  sources: {
    title: 'Fonti dei dati',
    intro:
      'Arrivolt pianifica con dati aperti. Possono essere incompleti o superati: la segnaletica ha sempre la precedenza.',
    routeData: 'Lungo il percorso',
    roads: {
      title: 'Strade, luoghi e colonnine',
      message: '© contributori di OpenStreetMap, con licenza Open Database (ODbL).',
    },
    weather: {
      title: 'Meteo',
      message: 'Dati meteo di Open-Meteo.com, con licenza CC BY 4.0, in media per ogni tratta.',
    },
    elevation: {
      title: 'Altitudine',
      message: 'Modelli aperti del terreno, livellati lungo la strada.',
    },
    map: {
      title: 'Mappa',
      message: 'Google Maps disegna la mappa, ma non fornisce ricerca e percorsi.',
    },
    appData: 'Nell’app',
    catalog: {
      title: 'Catalogo dei veicoli',
      message:
        'Valori tipici, per lo più ricavati da dati pubblicati. Non sono verificati sulle schede dei costruttori: confrontali con il tuo veicolo.',
    },
    translations: {
      title: 'Traduzioni',
      message: 'Le traduzioni sono automatiche e possono contenere errori.',
    },
    linkFailed: 'Impossibile aprire il link',
  },
};
