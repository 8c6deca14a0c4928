import type { Translation } from '../../translation';
import type { vehicle as source } from '../en/vehicle';

export const vehicle: Translation<typeof source> = {
  types: {
    scooter: 'Scooter',
    motorcycle: 'Moto',
  },
  connectors: {
    household: 'Prise domestique',
    type1: 'Type\u00A01',
    type2: 'Type\u00A02',
    type3a: 'Type\u00A03A',
    ccs: 'CCS',
  },
  typicalRange: 'Autonomie type',
  topSpeed: 'Vitesse max.',
};
