import type { Translation } from '../../translation';
import type { account as source } from '../en/account';

export const account: Translation<typeof source> = {
  title: 'Account',
  introTitle: 'Il tuo garage su ogni telefono',
  introMessage:
    'Accedi per sincronizzare veicoli, viaggi e preferenze. Puoi pianificare anche senza account.',
  signIn: 'Accedi',
  createAccount: 'Crea account',
  email: 'Email',
  password: 'Password',
  passwordHint: 'Almeno {{length}} caratteri',
  showPassword: 'Mostra password',
  hidePassword: 'Nascondi password',
  passwordRequired: 'Inserisci la password',
  dataKept: 'I tuoi dati sono ancora su questo telefono.',
  sessionExpiry: {
    title: 'La sessione è scaduta',
    message: 'Accedi di nuovo per continuare a sincronizzare.',
  },
  errors: {
    invalidEmail: 'Inserisci un’email come nome@example.com',
    wrongCredentials: 'Email o password errata',
    wrongPassword: 'Password errata',
    emailInUse: 'Esiste già un account con questa email',
    weakPassword: 'Scegli una password più sicura',
    accountDisabled: 'Questo account è stato disattivato',
    sessionExpired: 'Accedi di nuovo per continuare',
    tooManyAttempts: 'Troppi tentativi. Riprova più tardi',
    noConnection: 'Nessuna connessione. Controlla e riprova',
    timeout: 'Ci è voluto troppo tempo. Riprova',
    unknown: 'Non ha funzionato. Riprova',
  },
  reset: {
    link: 'Password dimenticata?',
    title: 'Reimposta password',
    message: 'Inserisci la tua email: ti invieremo un link per sceglierne una nuova.',
    send: 'Invia link',
    sentTitle: 'Controlla la posta',
    sentMessage: 'Se {{email}} ha un account, il link è in arrivo.',
    backToSignIn: 'Torna all’accesso',
  },
  vehicleCount_one: '{{count}} veicolo',
  vehicleCount_other: '{{count}} veicoli',
  tripCount_one: '{{count}} viaggio',
  tripCount_other: '{{count}} viaggi',
  sync: {
    states: {
      synced: 'Tutto sincronizzato',
      pending: 'In attesa di sincronizzazione',
      syncing: 'Sincronizzazione…',
      offline: 'Offline — si sincronizza appena torni online',
      failed: 'Sincronizzazione non riuscita',
      paused: 'Sincronizzazione in pausa',
      partial: 'Quasi tutto sincronizzato',
    },
    lastSync: 'Ultima volta: {{day}} alle {{time}}',
    neverSynced: 'Non ancora sincronizzato',
    pendingCount_one: '{{count}} modifica in attesa su questo telefono.',
    pendingCount_other: '{{count}} modifiche in attesa su questo telefono.',
    rejectedCount_one:
      '{{count}} elemento non è stato sincronizzato. Controlla che l’app sia aggiornata.',
    rejectedCount_other:
      '{{count}} elementi non sono stati sincronizzati. Controlla che l’app sia aggiornata.',
    pausedMessage:
      'I tuoi dati nel cloud sono stati eliminati. Non verrà caricato nulla finché non sincronizzi di nuovo.',
    syncNow: 'Sincronizza ora',
    resumeTitle: 'Riprendere la sincronizzazione?',
    resumeMessage:
      'Veicoli, viaggi e preferenze di questo telefono verranno caricati sul tuo account.',
    resume: 'Carica',
  },
  conflict: {
    title: 'Questo telefono ha i dati di un altro account',
    message: 'Non si sincronizza nulla finché non scegli cosa fare dei suoi veicoli e viaggi.',
    merge: 'Aggiungili a questo account',
    replace: 'Sostituiscili con quelli dell’account',
    confirmTitle: 'Sostituire i dati del telefono?',
    confirmMessage:
      'I suoi veicoli e viaggi verranno rimossi. Ciò che non è sincronizzato con l’altro account andrà perso.',
    confirm: 'Sostituisci',
  },
  signOut: 'Esci',
  signOutHint: 'I tuoi dati restano su questo telefono',
  signedOut: 'Disconnessione effettuata',
  cloudDeletion: {
    action: 'Elimina i dati nel cloud',
    title: 'Eliminare i dati nel cloud?',
    message:
      'Veicoli, viaggi e preferenze vengono rimossi dall’account e la sincronizzazione va in pausa. Restano su questo telefono.',
    done: 'Dati nel cloud eliminati',
  },
  accountDeletion: {
    action: 'Elimina account',
    title: 'Eliminare il tuo account?',
    message:
      'L’account e i suoi dati nel cloud vengono eliminati per sempre. Veicoli e viaggi restano su questo telefono.',
    done: 'Account eliminato',
  },
};
