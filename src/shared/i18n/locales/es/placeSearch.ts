import type { Translation } from '../../translation';
import type { placeSearch as source } from '../en/placeSearch';

export const placeSearch: Translation<typeof source> = {
  placeholder: {
    origin: '¿Desde dónde sales?',
    stop: '¿Adónde vas?',
  },
  searching: 'Buscando',
  locating: 'Localizando…',
  chooseOnMap: 'Elegir en el mapa',
  attribution: '© Colaboradores de OpenStreetMap',
  lookingUpName: 'Buscando el nombre…',
  unnamedPoint: 'No se encontró ningún nombre',
  firstUse: {
    title: 'Busca un lugar',
    message: 'Escribe una ciudad, una dirección o un negocio, o pega unas coordenadas.',
  },
  offline: {
    title: 'Para buscar necesitas conexión',
    message: 'Aún puedes usar tu ubicación o un punto del mapa.',
  },
  recent: {
    title: 'Lugares recientes',
    clear: 'Borrar los lugares recientes',
    confirm: 'Borrar todo',
    confirmTitle: '¿Borrar los lugares recientes?',
    confirmMessage: 'Tus viajes conservan sus paradas.',
  },
  noMatch: {
    title: 'No se encontraron lugares',
    message: 'Revisa el nombre, añade la ciudad o elige el lugar en el mapa.',
  },
  error: {
    title: 'No se pudo buscar',
    message: 'El servicio de búsqueda no respondió. Revisa tu conexión.',
  },
  outOfRange: {
    title: 'Estas coordenadas no existen',
    message: 'Primero la latitud, de −90 a 90, y luego la longitud, de −180 a 180.',
  },
  picker: {
    hint: 'Mueve el mapa bajo el marcador',
    confirm: 'Usar este lugar',
    emptyTitle: 'Aún no hay lugar',
    emptyMessage: 'Arrastra y amplía el mapa.',
  },
};
