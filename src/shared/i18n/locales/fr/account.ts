import type { Translation } from '../../translation';
import type { account as source } from '../en/account';

export const account: Translation<typeof source> = {
  title: 'Compte',
  introTitle: 'Votre garage sur tous vos téléphones',
  introMessage:
    'Connectez-vous pour synchroniser véhicules, trajets et préférences. Vous pouvez planifier sans compte.',
  signIn: 'Se connecter',
  createAccount: 'Créer un compte',
  email: 'E-mail',
  password: 'Mot de passe',
  passwordHint: 'Au moins {{length}} caractères',
  showPassword: 'Afficher le mot de passe',
  hidePassword: 'Masquer le mot de passe',
  passwordRequired: 'Saisissez votre mot de passe',
  dataKept: 'Vos données sont toujours sur ce téléphone.',
  sessionExpiry: {
    title: 'Votre session a expiré',
    message: 'Reconnectez-vous pour reprendre la synchronisation.',
  },
  errors: {
    invalidEmail: 'Saisissez un e-mail comme nom@example.com',
    wrongCredentials: 'E-mail ou mot de passe incorrect',
    wrongPassword: 'Mot de passe incorrect',
    emailInUse: 'Un compte existe déjà avec cet e-mail',
    weakPassword: 'Choisissez un mot de passe plus sûr',
    accountDisabled: 'Ce compte a été désactivé',
    sessionExpired: 'Reconnectez-vous pour continuer',
    tooManyAttempts: 'Trop de tentatives. Réessayez plus tard',
    noConnection: 'Pas de connexion. Vérifiez-la et réessayez',
    timeout: 'Le délai est dépassé. Réessayez',
    unknown: 'Cela n’a pas fonctionné. Réessayez',
  },
  reset: {
    link: 'Mot de passe oublié ?',
    title: 'Nouveau mot de passe',
    message: 'Saisissez votre e-mail : nous vous enverrons un lien pour en choisir un nouveau.',
    send: 'Envoyer le lien',
    sentTitle: 'Consultez vos e-mails',
    sentMessage: 'Si un compte existe pour {{email}}, le lien est en route.',
    backToSignIn: 'Retour à la connexion',
  },
  vehicleCount_one: '{{count}} véhicule',
  vehicleCount_other: '{{count}} véhicules',
  tripCount_one: '{{count}} trajet',
  tripCount_other: '{{count}} trajets',
  sync: {
    states: {
      synced: 'Tout est synchronisé',
      pending: 'En attente de synchronisation',
      syncing: 'Synchronisation…',
      offline: 'Hors ligne — reprise au retour du réseau',
      failed: 'Échec de la synchronisation',
      paused: 'Synchronisation en pause',
      partial: 'Presque tout est synchronisé',
    },
    lastSync: 'Dernière synchro : {{day}} à {{time}}',
    neverSynced: 'Pas encore synchronisé',
    pendingCount_one: '{{count}} modification en attente sur ce téléphone.',
    pendingCount_other: '{{count}} modifications en attente sur ce téléphone.',
    rejectedCount_one: '{{count}} élément n’a pas été synchronisé. Vérifiez que l’app est à jour.',
    rejectedCount_other:
      '{{count}} éléments n’ont pas été synchronisés. Vérifiez que l’app est à jour.',
    pausedMessage:
      'Vos données cloud ont été supprimées. Rien n’est envoyé tant que vous ne synchronisez pas.',
    syncNow: 'Synchroniser',
    resumeTitle: 'Reprendre la synchronisation ?',
    resumeMessage:
      'Les véhicules, trajets et préférences de ce téléphone seront envoyés sur votre compte.',
    resume: 'Envoyer',
  },
  conflict: {
    title: 'Ce téléphone contient les données d’un autre compte',
    message:
      'Rien n’est synchronisé tant que vous n’avez pas choisi quoi faire de ses véhicules et trajets.',
    merge: 'Les ajouter à ce compte',
    replace: 'Les remplacer par ceux du compte',
    confirmTitle: 'Remplacer les données du téléphone ?',
    confirmMessage:
      'Ses véhicules et trajets seront retirés. Ce qui n’est pas synchronisé avec l’autre compte sera perdu.',
    confirm: 'Remplacer',
  },
  signOut: 'Se déconnecter',
  signOutHint: 'Vos données restent sur ce téléphone',
  signedOut: 'Déconnexion effectuée',
  cloudDeletion: {
    action: 'Supprimer les données cloud',
    title: 'Supprimer vos données cloud ?',
    message:
      'Vos véhicules, trajets et préférences sont retirés de votre compte et la synchronisation est mise en pause. Ils restent sur ce téléphone.',
    done: 'Données cloud supprimées',
  },
  accountDeletion: {
    action: 'Supprimer le compte',
    title: 'Supprimer votre compte ?',
    message:
      'Votre compte et ses données cloud sont supprimés définitivement. Vos véhicules et trajets restent sur ce téléphone.',
    done: 'Compte supprimé',
  },
};
