import type { Translation } from '../../translation';
import type { vehicle as source } from '../en/vehicle';

export const vehicle: Translation<typeof source> = {
  types: {
    scooter: 'Scooter',
    motorcycle: 'Moto',
  },
  connectors: {
    household: 'Enchufe doméstico',
    type1: 'Tipo\u00A01',
    type2: 'Tipo\u00A02',
    type3a: 'Tipo\u00A03A',
    ccs: 'CCS',
  },
  typicalRange: 'Autonomía',
  topSpeed: 'Velocidad máx.',
};
