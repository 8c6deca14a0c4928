import type { Translation } from '../../translation';
import type { vehicleEditor as source } from '../en/vehicleEditor';

export const vehicleEditor: Translation<typeof source> = {
  newTitle: 'Nuovo veicolo',
  editTitle: 'Modifica veicolo',
  type: 'Tipo di veicolo',
  model: {
    custom: 'Modello personalizzato',
    customHint: 'Oppure scegli il tuo dal catalogo',
    catalogHint: 'Valori tipici. Adattali al tuo veicolo.',
    clear: 'Passa a un modello personalizzato',
  },
  name: 'Nome',
  namePlaceholder: 'Ad esempio, Il mio scooter',
  capacity: 'Capacità utile',
  consumption: 'Consumo',
  mass: 'Massa totale',
  massHint: 'Veicolo, pilota e carico',
  motorways: {
    title: 'Può andare in autostrada',
    tooSlow: 'Non disponibile sotto i {{speed}}',
    hint: 'Verifica le norme locali',
  },
  highwayConsumption: 'Consumo a {{speed}}',
  highwayConsumptionHint: 'Facoltativo. Rende realistiche le stime sulle strade veloci.',
  charging: {
    title: 'Ricarica',
    anyAcPlug: 'Qualsiasi presa AC',
    plugs: 'Prese che puoi usare, anche con adattatore',
    lastPlug: 'Mantieni almeno una presa',
    power: 'Potenza di ricarica',
    powerHint: 'Determina la durata delle soste. La trovi sull’etichetta del caricabatterie.',
  },
  errors: {
    nameMissing: 'Inserisci un nome',
    nameTooLong: 'Usa al massimo {{max}} caratteri',
    notNumber: 'Inserisci un numero in {{unit}}',
    outOfRange: 'Inserisci {{min}}–{{max}} {{unit}}',
  },
  saved: 'Veicolo salvato',
};
