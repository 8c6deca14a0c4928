import type { Translation } from '../../translation';
import type { vehicle as source } from '../en/vehicle';

export const vehicle: Translation<typeof source> = {
  types: {
    scooter: '踏板车',
    motorcycle: '摩托车',
  },
  connectors: {
    household: '家用插头',
    type1: 'Type\u00A01',
    type2: 'Type\u00A02',
    type3a: 'Type\u00A03A',
    ccs: 'CCS',
  },
  typicalRange: '典型续航',
  topSpeed: '最高车速',
};
