import type { UnitSystem } from '@arrivolt/core';

export interface DisplayUnit {
  symbol: string;
  /** Converts the stored value (m, km/h, kg or Wh/km) to this unit by multiplication. */
  factor: number;
}

type Dimension = 'distance' | 'elevation' | 'speed' | 'mass' | 'consumption';

const KM_PER_MILE = 1.609344;
const METRES_PER_FOOT = 0.3048;
const KG_PER_POUND = 0.45359237;

export const DISPLAY_UNITS: Record<UnitSystem, Record<Dimension, DisplayUnit>> = {
  metric: {
    distance: { symbol: 'km', factor: 0.001 },
    elevation: { symbol: 'm', factor: 1 },
    speed: { symbol: 'km/h', factor: 1 },
    mass: { symbol: 'kg', factor: 1 },
    consumption: { symbol: 'Wh/km', factor: 1 },
  },
  imperial: {
    distance: { symbol: 'mi', factor: 0.001 / KM_PER_MILE },
    elevation: { symbol: 'ft', factor: 1 / METRES_PER_FOOT },
    speed: { symbol: 'mph', factor: 1 / KM_PER_MILE },
    mass: { symbol: 'lb', factor: 1 / KG_PER_POUND },
    consumption: { symbol: 'Wh/mi', factor: KM_PER_MILE },
  },
};
