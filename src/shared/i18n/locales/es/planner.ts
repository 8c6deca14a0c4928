import type { Translation } from '../../translation';
import type { planner as source } from '../en/planner';

export const planner: Translation<typeof source> = {
  plan: 'Planificar',
  needsOrigin: 'Elige un punto de partida para planificar',
  needsStop: 'Añade una parada para planificar',
  emptyGarage: {
    title: 'Añade un vehículo',
    message: 'Las estimaciones de batería dependen de tu vehículo.',
    openGarage: 'Abrir el garaje',
  },
  vehicle: {
    change: 'Cambiar de vehículo: {{name}}',
    choose: 'Elige un vehículo',
    figures: '{{capacity}} · aprox. {{range}}',
    deletedTitle: 'El vehículo de este viaje se eliminó',
    deletedMessage: 'Elige otro para volver a planificarlo.',
  },
  newTrip: {
    action: 'Nuevo viaje',
    title: '¿Empezar un nuevo viaje?',
    message: 'Se borrarán las paradas y los cambios sin guardar.',
    confirm: 'Empezar',
  },
  origin: {
    choose: 'Elige el punto de partida',
    label: 'Salida: {{place}}',
    locate: 'Salir desde mi ubicación',
    locating: 'Buscando tu ubicación…',
  },
  stop: {
    label: 'Parada {{number}}: {{place}}',
    add: 'Añadir parada',
    addReturn: 'Ida y vuelta',
    remove: 'Quitar {{place}}',
    reorder: 'Mover {{place}}',
    moveUp: 'Subir',
    moveDown: 'Bajar',
    reordered: 'Orden cambiado. Vuelve a planificar.',
    chargeTarget: 'Cargar al {{target}}',
  },
  chips: {
    startCharge: 'Carga inicial {{value}}',
    reserve: 'Reserva {{value}}',
    autoCharge: 'Recargas',
    noMotorways: 'Sin autopistas',
    allOptions: 'Opciones del viaje',
  },
  options: {
    alwaysAvoidsMotorways: 'Este vehículo siempre las evita',
    autoCharge: 'Añadir paradas de carga',
    autoChargeHint: 'Antes de bajar de tu reserva',
    skippedChargers_one: '{{count}} cargador descartado',
    skippedChargers_other: '{{count}} cargadores descartados',
    resetChargers: 'Restablecer',
  },
  departure: {
    title: 'Salida',
    now: 'Ahora',
    hint: 'O elige una hora y usaremos su previsión del tiempo.',
    dayAndTime: '{{day}}, {{time}}',
  },
  stopCharging: {
    title: 'Cargar en una parada',
    hint: '¿Dónde puedes cargar? Basta un enchufe en el trabajo.',
  },
  result: {
    title: 'Destino: {{place}}',
    editedTrip: '{{name}} (editado)',
    summary: '{{distance}} · planificado: {{day}}',
    outdated: 'Desactualizado',
    notPlanned: 'Planifica para ver la batería en cada parada',
    showEarlier: 'Resultados anteriores',
  },
};
