import type { Translation } from '../../translation';
import type { vehicleEditor as source } from '../en/vehicleEditor';

export const vehicleEditor: Translation<typeof source> = {
  newTitle: 'Nuevo vehículo',
  editTitle: 'Editar vehículo',
  type: 'Tipo de vehículo',
  model: {
    custom: 'Modelo personalizado',
    customHint: 'O elige el tuyo en el catálogo',
    catalogHint: 'Valores típicos. Ajústalos a tu vehículo.',
    clear: 'Cambiar a un modelo personalizado',
  },
  name: 'Nombre',
  namePlaceholder: 'Por ejemplo, Mi scooter',
  capacity: 'Capacidad útil',
  consumption: 'Consumo',
  mass: 'Masa total',
  massHint: 'Vehículo, piloto y carga',
  motorways: {
    title: 'Puede ir por autopista',
    tooSlow: 'No disponible por debajo de {{speed}}',
    hint: 'Consulta las normas locales',
  },
  highwayConsumption: 'Consumo a {{speed}}',
  highwayConsumptionHint: 'Opcional. Hace realistas las estimaciones en vías rápidas.',
  charging: {
    title: 'Carga',
    anyAcPlug: 'Cualquier enchufe de CA',
    plugs: 'Enchufes que puedes usar, incluso con adaptador',
    lastPlug: 'Mantén al menos un enchufe',
    power: 'Potencia de carga',
    powerHint: 'Determina cuánto dura cada parada. Mira la etiqueta de tu cargador.',
  },
  errors: {
    nameMissing: 'Escribe un nombre',
    nameTooLong: 'Usa {{max}} caracteres como máximo',
    notNumber: 'Escribe un número en {{unit}}',
    outOfRange: 'Escribe {{min}}–{{max}} {{unit}}',
  },
  saved: 'Vehículo guardado',
};
