export const vehicle = {
  types: {
    scooter: 'Scooter',
    motorcycle: 'Motorcycle',
  },
  connectors: {
    household: 'Household plug',
    type1: 'Type 1',
    type2: 'Type 2',
    type3a: 'Type 3A',
    ccs: 'CCS',
  },
  typicalRange: 'Typical range',
  topSpeed: 'Top speed',
} as const;
