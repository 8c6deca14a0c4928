import type { Translation } from '../../translation';
import type { account as source } from '../en/account';

export const account: Translation<typeof source> = {
  title: 'Konto',
  introTitle: 'Deine Garage auf jedem Handy',
  introMessage:
    'Melde dich an, um Fahrzeuge, Touren und Optionen zu synchronisieren. Planen geht auch ohne Konto.',
  signIn: 'Anmelden',
  createAccount: 'Konto erstellen',
  email: 'E-Mail',
  password: 'Passwort',
  passwordHint: 'Mindestens {{length}} Zeichen',
  showPassword: 'Passwort anzeigen',
  hidePassword: 'Passwort verbergen',
  passwordRequired: 'Gib dein Passwort ein',
  dataKept: 'Deine Daten sind weiterhin auf diesem Handy.',
  sessionExpiry: {
    title: 'Du wurdest abgemeldet',
    message: 'Melde dich erneut an, um weiter zu synchronisieren.',
  },
  errors: {
    invalidEmail: 'Gib eine Adresse wie name@example.com ein',
    wrongCredentials: 'E-Mail oder Passwort ist falsch',
    wrongPassword: 'Falsches Passwort',
    emailInUse: 'Zu dieser Adresse gibt es schon ein Konto',
    weakPassword: 'Wähle ein stärkeres Passwort',
    accountDisabled: 'Dieses Konto wurde gesperrt',
    sessionExpired: 'Melde dich erneut an, um fortzufahren',
    tooManyAttempts: 'Zu viele Versuche. Versuche es später erneut',
    noConnection: 'Keine Verbindung. Prüfe sie und versuche es erneut',
    timeout: 'Das hat zu lange gedauert. Versuche es erneut',
    unknown: 'Das hat nicht geklappt. Versuche es erneut',
  },
  reset: {
    link: 'Passwort vergessen?',
    title: 'Passwort zurücksetzen',
    message: 'Gib deine E-Mail-Adresse ein. Wir schicken dir einen Link für ein neues Passwort.',
    send: 'Link senden',
    sentTitle: 'Schau in dein Postfach',
    sentMessage: 'Wenn es zu {{email}} ein Konto gibt, ist der Link unterwegs.',
    backToSignIn: 'Zurück zur Anmeldung',
  },
  vehicleCount_one: '{{count}} Fahrzeug',
  vehicleCount_other: '{{count}} Fahrzeuge',
  tripCount_one: '{{count}} Tour',
  tripCount_other: '{{count}} Touren',
  sync: {
    states: {
      synced: 'Alles ist synchronisiert',
      pending: 'Synchronisierung steht aus',
      syncing: 'Wird synchronisiert …',
      offline: 'Offline — wird später synchronisiert',
      failed: 'Synchronisierung fehlgeschlagen',
      paused: 'Synchronisierung pausiert',
      partial: 'Fast alles ist synchronisiert',
    },
    lastSync: 'Zuletzt: {{day}} um {{time}}',
    neverSynced: 'Noch nicht synchronisiert',
    pendingCount_one: '{{count}} Änderung wartet auf diesem Handy.',
    pendingCount_other: '{{count}} Änderungen warten auf diesem Handy.',
    rejectedCount_one: '{{count}} Eintrag wurde nicht synchronisiert. Suche nach einem App-Update.',
    rejectedCount_other:
      '{{count}} Einträge wurden nicht synchronisiert. Suche nach einem App-Update.',
    pausedMessage:
      'Deine Cloud-Daten wurden gelöscht. Bis du erneut synchronisierst, wird nichts hochgeladen.',
    syncNow: 'Jetzt synchronisieren',
    resumeTitle: 'Wieder synchronisieren?',
    resumeMessage:
      'Die Fahrzeuge, Touren und Optionen auf diesem Handy werden in dein Konto hochgeladen.',
    resume: 'Hochladen',
  },
  conflict: {
    title: 'Auf diesem Handy sind Daten eines anderen Kontos',
    message:
      'Es wird nichts synchronisiert, bis du entscheidest, was mit den Fahrzeugen und Touren passiert.',
    merge: 'Zu diesem Konto hinzufügen',
    replace: 'Durch die des Kontos ersetzen',
    confirmTitle: 'Daten auf dem Handy ersetzen?',
    confirmMessage:
      'Die Fahrzeuge und Touren werden entfernt. Was nicht mit dem anderen Konto synchronisiert ist, geht verloren.',
    confirm: 'Ersetzen',
  },
  signOut: 'Abmelden',
  signOutHint: 'Daten bleiben auf dem Handy',
  signedOut: 'Abgemeldet',
  cloudDeletion: {
    action: 'Cloud-Daten löschen',
    title: 'Deine Cloud-Daten löschen?',
    message:
      'Fahrzeuge, Touren und Optionen werden aus deinem Konto entfernt, die Synchronisierung pausiert. Auf diesem Handy bleiben sie erhalten.',
    done: 'Cloud-Daten gelöscht',
  },
  accountDeletion: {
    action: 'Konto löschen',
    title: 'Dein Konto löschen?',
    message:
      'Dein Konto und seine Cloud-Daten werden endgültig gelöscht. Deine Fahrzeuge und Touren bleiben auf diesem Handy.',
    done: 'Konto gelöscht',
  },
};
