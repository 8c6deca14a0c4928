import type { Translation } from '../../translation';
import type { vehicle as source } from '../en/vehicle';

export const vehicle: Translation<typeof source> = {
  types: {
    scooter: 'Roller',
    motorcycle: 'Motorrad',
  },
  connectors: {
    household: 'Haushaltsstecker',
    type1: 'Typ 1',
    type2: 'Typ 2',
    type3a: 'Typ 3A',
    ccs: 'CCS',
  },
  typicalRange: 'Reichweite',
  topSpeed: 'Höchsttempo',
};
