import type { Translation } from '../../translation';
import type { map as source } from '../en/map';

export const map: Translation<typeof source> = {
  origin: 'Salida en el mapa: {{name}}',
  stop: 'Parada {{number}} en el mapa: {{name}}',
  charge: 'Parada de carga en el mapa: {{name}}',
  reserve: {
    caption: 'Reserva',
    label: 'En reserva tras {{distance}}',
  },
  empty: {
    caption: 'Sin batería',
    label: 'Batería agotada tras {{distance}}',
  },
  cursor: 'Posición tras {{distance}}',
  showRoute: 'Mostrar la ruta {{number}}',
  showTrip: 'Mostrar todo el viaje',
  resizeSheet: 'Ampliar o reducir el panel',
};
