import type { Translation } from '../../translation';
import type { vehicle as source } from '../en/vehicle';

export const vehicle: Translation<typeof source> = {
  types: {
    scooter: 'Roller',
    motorcycle: 'Motorrad',
  },
  connectors: {
    household: 'Haushaltsstecker',
    type1: 'Typ\u00A01',
    type2: 'Typ\u00A02',
    type3a: 'Typ\u00A03A',
    ccs: 'CCS',
  },
  typicalRange: 'Reichweite',
  topSpeed: 'Höchsttempo',
};
