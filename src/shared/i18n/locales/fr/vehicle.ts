import type { Translation } from '../../translation';
import type { vehicle as source } from '../en/vehicle';

export const vehicle: Translation<typeof source> = {
  types: {
    scooter: 'Scooter',
    motorcycle: 'Moto',
  },
  connectors: {
    household: 'Prise domestique',
    type1: 'Type 1',
    type2: 'Type 2',
    type3a: 'Type 3A',
    ccs: 'CCS',
  },
  typicalRange: 'Autonomie type',
  topSpeed: 'Vitesse max.',
};
