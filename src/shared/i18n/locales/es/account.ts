import type { Translation } from '../../translation';
import type { account as source } from '../en/account';

export const account: Translation<typeof source> = {
  title: 'Cuenta',
  introTitle: 'Tu garaje en todos tus teléfonos',
  introMessage:
    'Inicia sesión para sincronizar vehículos, viajes y preferencias. Puedes planificar sin cuenta.',
  signIn: 'Iniciar sesión',
  createAccount: 'Crear cuenta',
  email: 'Correo electrónico',
  password: 'Contraseña',
  passwordHint: 'Al menos {{length}} caracteres',
  showPassword: 'Mostrar contraseña',
  hidePassword: 'Ocultar contraseña',
  passwordRequired: 'Escribe tu contraseña',
  dataKept: 'Tus datos siguen en este teléfono.',
  sessionExpiry: {
    title: 'Tu sesión ha caducado',
    message: 'Vuelve a iniciar sesión para seguir sincronizando.',
  },
  errors: {
    invalidEmail: 'Escribe un correo como nombre@example.com',
    wrongCredentials: 'Correo o contraseña incorrectos',
    wrongPassword: 'Contraseña incorrecta',
    emailInUse: 'Ya existe una cuenta con este correo',
    weakPassword: 'Elige una contraseña más segura',
    accountDisabled: 'Esta cuenta está desactivada',
    sessionExpired: 'Vuelve a iniciar sesión para continuar',
    tooManyAttempts: 'Demasiados intentos. Prueba más tarde',
    noConnection: 'Sin conexión. Compruébala y reinténtalo',
    timeout: 'Ha tardado demasiado. Inténtalo de nuevo',
    unknown: 'No ha funcionado. Inténtalo de nuevo',
  },
  reset: {
    link: '¿Has olvidado la contraseña?',
    title: 'Restablecer contraseña',
    message: 'Escribe tu correo y te enviaremos un enlace para elegir una nueva.',
    send: 'Enviar enlace',
    sentTitle: 'Revisa tu correo',
    sentMessage: 'Si {{email}} tiene una cuenta, el enlace está en camino.',
    backToSignIn: 'Volver a iniciar sesión',
  },
  vehicleCount_one: '{{count}} vehículo',
  vehicleCount_other: '{{count}} vehículos',
  tripCount_one: '{{count}} viaje',
  tripCount_other: '{{count}} viajes',
  sync: {
    states: {
      synced: 'Todo está sincronizado',
      pending: 'Pendiente de sincronizar',
      syncing: 'Sincronizando…',
      offline: 'Sin conexión — se sincronizará al reconectar',
      failed: 'No se pudo sincronizar',
      paused: 'Sincronización en pausa',
      partial: 'Casi todo está sincronizado',
    },
    lastSync: 'Última vez: {{day}}, {{time}}',
    neverSynced: 'Aún sin sincronizar',
    pendingCount_one: '{{count}} cambio pendiente en este teléfono.',
    pendingCount_other: '{{count}} cambios pendientes en este teléfono.',
    rejectedCount_one: '{{count}} elemento no se sincronizó. Busca una actualización de la app.',
    rejectedCount_other:
      '{{count}} elementos no se sincronizaron. Busca una actualización de la app.',
    pausedMessage:
      'Tus datos en la nube se eliminaron. No se subirá nada hasta que vuelvas a sincronizar.',
    syncNow: 'Sincronizar ahora',
    resumeTitle: '¿Volver a sincronizar?',
    resumeMessage: 'Los vehículos, viajes y preferencias de este teléfono se subirán a tu cuenta.',
    resume: 'Subir',
  },
  conflict: {
    title: 'Este teléfono tiene datos de otra cuenta',
    message: 'No se sincronizará nada hasta que elijas qué hacer con sus vehículos y viajes.',
    merge: 'Añadirlos a esta cuenta',
    replace: 'Sustituirlos por los de esta cuenta',
    confirmTitle: '¿Sustituir los datos del teléfono?',
    confirmMessage:
      'Se quitarán sus vehículos y viajes. Se perderá lo que no esté sincronizado con la otra cuenta.',
    confirm: 'Sustituir',
  },
  signOut: 'Cerrar sesión',
  signOutHint: 'Tus datos se quedan en este teléfono',
  signedOut: 'Sesión cerrada',
  cloudDeletion: {
    action: 'Eliminar datos de la nube',
    title: '¿Eliminar tus datos de la nube?',
    message:
      'Tus vehículos, viajes y preferencias se quitan de tu cuenta y la sincronización se pausa. Seguirán en este teléfono.',
    done: 'Datos de la nube eliminados',
  },
  accountDeletion: {
    action: 'Eliminar cuenta',
    title: '¿Eliminar tu cuenta?',
    message:
      'Tu cuenta y sus datos en la nube se eliminan para siempre. Tus vehículos y viajes seguirán en este teléfono.',
    done: 'Cuenta eliminada',
  },
};
