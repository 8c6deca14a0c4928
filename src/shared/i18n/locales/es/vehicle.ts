import type { Translation } from '../../translation';
import type { vehicle as source } from '../en/vehicle';

export const vehicle: Translation<typeof source> = {
  types: {
    scooter: 'Scooter',
    motorcycle: 'Moto',
  },
  connectors: {
    household: 'Enchufe doméstico',
    type1: 'Tipo 1',
    type2: 'Tipo 2',
    type3a: 'Tipo 3A',
    ccs: 'CCS',
  },
  typicalRange: 'Autonomía',
  topSpeed: 'Velocidad máx.',
};
