import type { Translation } from '../../translation';
import type { catalog as source } from '../en/catalog';

export const catalog: Translation<typeof source> = {
  title: 'Elige un modelo',
  search: 'Busca marca o modelo',
  filters: {
    all: 'Todos',
    scooter: 'Scooters',
    motorcycle: 'Motos',
  },
  modelLabel: '{{name}}, {{figures}}, autonomía típica {{range}}',
  footnote:
    'La autonomía y los demás datos son valores típicos. Puedes editarlos tras elegir un modelo.',
  noMatch: {
    title: 'Ningún modelo coincide',
    message: 'Revisa el texto y el filtro, o introduce tú los datos del vehículo.',
    action: 'Introducir datos',
  },
};
