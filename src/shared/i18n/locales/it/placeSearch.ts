import type { Translation } from '../../translation';
import type { placeSearch as source } from '../en/placeSearch';

export const placeSearch: Translation<typeof source> = {
  placeholder: {
    origin: 'Da dove parti?',
    stop: 'Dove vai?',
  },
  searching: 'Ricerca in corso',
  locating: 'Localizzazione…',
  chooseOnMap: 'Scegli sulla mappa',
  attribution: '© Contributori di OpenStreetMap',
  lookingUpName: 'Ricerca del nome…',
  unnamedPoint: 'Nessun nome trovato',
  firstUse: {
    title: 'Trova un luogo',
    message: 'Scrivi una città, un indirizzo o un locale, oppure incolla le coordinate.',
  },
  offline: {
    title: 'Per cercare serve una connessione',
    message: 'Puoi comunque usare la tua posizione o un punto sulla mappa.',
  },
  recent: {
    title: 'Luoghi recenti',
    clear: 'Cancella i luoghi recenti',
    confirm: 'Cancella tutto',
    confirmTitle: 'Cancellare i luoghi recenti?',
    confirmMessage: 'I tuoi viaggi mantengono le loro tappe.',
  },
  noMatch: {
    title: 'Nessun luogo trovato',
    message: 'Controlla il nome, aggiungi la città o scegli il luogo sulla mappa.',
  },
  error: {
    title: 'Ricerca non riuscita',
    message: 'Il servizio di ricerca non ha risposto. Controlla la connessione.',
  },
  outOfRange: {
    title: 'Queste coordinate non esistono',
    message: 'Prima la latitudine, da −90 a 90, poi la longitudine, da −180 a 180.',
  },
  picker: {
    hint: 'Sposta la mappa sotto il segnaposto',
    confirm: 'Usa questo luogo',
    emptyTitle: 'Ancora nessun luogo',
    emptyMessage: 'Trascina e ingrandisci la mappa.',
  },
};
