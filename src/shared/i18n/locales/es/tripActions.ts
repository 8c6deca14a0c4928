import type { Translation } from '../../translation';
import type { tripActions as source } from '../en/tripActions';

export const tripActions: Translation<typeof source> = {
  name: {
    label: 'Nombre del viaje',
    oneWay: 'De {{origin}} a {{destination}}',
    roundTrip: '{{destination}}, ida y vuelta',
    required: 'Ponle un nombre al viaje',
    tooLong: 'Usa {{max}} caracteres como máximo',
  },
  save: {
    title: 'Guardar viaje',
    message: 'La ruta y las estimaciones de batería se podrán ver sin conexión.',
    outdatedMessage:
      'El viaje ha cambiado. Vuelve a planificarlo para tener sus estimaciones sin conexión.',
    update: 'Actualizar «{{name}}»',
    asNew: 'Guardar como viaje nuevo',
    saved: 'Viaje guardado',
    updated: 'Viaje actualizado',
  },
  rename: {
    title: 'Cambiar el nombre',
    renamed: 'Nombre cambiado',
  },
  delete: {
    action: 'Eliminar viaje',
    title: '¿Eliminar «{{name}}»?',
    message: 'Se eliminarán el viaje y sus resultados. No se puede deshacer.',
    deleted: 'Viaje eliminado',
  },
  chargeTarget: {
    title: 'Cargar en {{stop}}',
    message: '¿Hay un enchufe en esta parada? Indica con cuánta carga saldrás.',
    target: 'Cargar hasta',
    remove: 'No cargar aquí',
  },
};
