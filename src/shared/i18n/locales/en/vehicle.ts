export const vehicle = {
  types: {
    scooter: 'Scooter',
    motorcycle: 'Motorcycle',
  },
  connectors: {
    household: 'Household plug',
    type1: 'Type\u00A01',
    type2: 'Type\u00A02',
    type3a: 'Type\u00A03A',
    ccs: 'CCS',
  },
  typicalRange: 'Typical range',
  topSpeed: 'Top speed',
} as const;
