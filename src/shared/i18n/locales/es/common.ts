import type { Translation } from '../../translation';
import type { common as source } from '../en/common';

export const common: Translation<typeof source> = {
  back: 'Atrás',
  cancel: 'Cancelar',
  clear: 'Borrar',
  close: 'Cerrar',
  delete: 'Eliminar',
  done: 'Listo',
  next: 'Siguiente',
  retry: 'Reintentar',
  save: 'Guardar',
  offline: 'Sin conexión — conéctate para planificar',
  tabs: {
    Planner: 'Ruta',
    Trips: 'Viajes',
    Garage: 'Garaje',
    Settings: 'Ajustes',
  },
  duration: {
    minutes: '{{minutes}}\u00A0min',
    hoursAndMinutes: '{{hours}}\u00A0h\u00A0{{minutes}}',
  },
  day: {
    yesterday: 'ayer',
    today: 'hoy',
    tomorrow: 'mañana',
  },
  discard: {
    title: '¿Descartar los cambios?',
    message: 'Lo que has escrito no se ha guardado.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
  storage: {
    notPersisted: {
      title: 'No se pudo guardar en este teléfono',
      message: 'El cambio puede perderse al cerrar la app. Libera espacio e inténtalo de nuevo.',
    },
    writeFailed:
      'No se pudo guardar. Libera espacio e inténtalo de nuevo para no perder el cambio.',
    readFailed: 'No se pudo leer un elemento guardado. Todo lo demás está a salvo.',
  },
  crash: {
    title: 'Algo ha salido mal',
    message: 'Arrivolt ha tenido que detenerse. Tus vehículos y viajes siguen en este teléfono.',
    restart: 'Reiniciar',
  },
};
