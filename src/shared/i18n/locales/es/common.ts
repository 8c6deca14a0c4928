import type { Translation } from '../../translation';
import type { common as source } from '../en/common';

export const common: Translation<typeof source> = {
  back: 'Atrás',
  cancel: 'Cancelar',
  clear: 'Borrar',
  close: 'Cerrar',
  delete: 'Eliminar',
  done: 'Listo',
  retry: 'Reintentar',
  save: 'Guardar',
  offline: 'Sin conexión — necesitas conexión para planificar',
  tabs: {
    Planner: 'Ruta',
    Trips: 'Viajes',
    Garage: 'Garaje',
    Settings: 'Ajustes',
  },
  duration: {
    minutes: '{{minutes}} min',
    hoursAndMinutes: '{{hours}} h {{minutes}}',
  },
  day: {
    yesterday: 'ayer',
    today: 'hoy',
    tomorrow: 'mañana',
  },
  storage: {
    writeFailed: 'No se pudo guardar en este teléfono. Libera espacio e inténtalo de nuevo.',
    readFailed: 'No se pudo leer un elemento guardado. Todo lo demás está a salvo.',
  },
  crash: {
    title: 'Algo ha salido mal',
    message: 'Arrivolt ha tenido que detenerse. Tus vehículos y viajes siguen en este teléfono.',
    restart: 'Reiniciar',
  },
};
