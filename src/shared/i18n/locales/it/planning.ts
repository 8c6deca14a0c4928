import type { Translation } from '../../translation';
import type { planning as source } from '../en/planning';

export const planning: Translation<typeof source> = {
  startCharge: 'Carica iniziale',
  reserve: 'Riserva',
  avoidMotorways: 'Evita autostrade',
  currentLocation: 'Posizione attuale',
  waypointError: {
    repeatedWaypoint: 'Lo stesso luogo non può comparire due volte di fila.',
    tooManyStops: 'Un viaggio può avere al massimo 10 tappe.',
  },
  location: {
    openSettings: 'Apri impostazioni',
    denied: {
      title: 'Accesso alla posizione disattivato',
      message: 'Cerca il luogo, oppure consenti l’accesso nelle impostazioni del telefono.',
    },
    unavailable: {
      title: 'Posizione non trovata',
      message: 'Controlla che la localizzazione sia attiva, oppure cerca il luogo.',
    },
  },
  error: {
    title: 'Impossibile pianificare il percorso',
    timeout: 'Il servizio percorsi ha impiegato troppo a rispondere.',
    networkError: 'Servizio percorsi non raggiungibile. Controlla la connessione.',
    rateLimited: 'Troppe richieste in poco tempo. Aspetta un minuto e riprova.',
    serviceError: 'Il servizio percorsi ha un problema. Riprova tra poco.',
    noRoute: 'Nessuna strada adatta al tuo veicolo porta da {{from}} a {{to}}.',
    routeTooLong:
      'Il viaggio diventa troppo lungo tra {{from}} e {{to}}. Dividilo in tratti più brevi.',
    noRoadNearby: 'Non ci sono strade vicino a {{place}}. Scegli un punto più vicino a una strada.',
  },
};
