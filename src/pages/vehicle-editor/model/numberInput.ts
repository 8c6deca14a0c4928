import { type NumberRange, type UnitSystem, VEHICLE_RANGES } from '@arrivolt/core';
import { round } from 'es-toolkit/math/round';

import { DISPLAY_UNITS, type DisplayUnit, parseDecimal } from '@/shared/format';

export type FigureName = keyof typeof VEHICLE_RANGES;

/**
 * A string is the rider's text, in the displayed unit. A number is a metric value that the rider
 * has not edited, so it is saved without the rounding of a unit conversion.
 */
export type NumberInput = string | number;

const GROUP_SEPARATOR_PATTERN = /^(\d)[.,'’](?=\d{3})/;

export function getFigureUnit(name: FigureName, units: UnitSystem): DisplayUnit {
  const { consumption, speed, mass } = DISPLAY_UNITS[units];
  const figureUnits: Record<FigureName, DisplayUnit> = {
    capacityKwh: { symbol: 'kWh', factor: 1 },
    consumptionWhKm: consumption,
    highwayConsumptionWhKm: consumption,
    topSpeedKmh: speed,
    massKg: mass,
    chargerPowerKw: { symbol: 'kW', factor: 1 },
  };
  return figureUnits[name];
}

/** Also removes a plural such as "lbs". */
function removeUnitSymbol(text: string, symbol: string): string {
  return text
    .normalize('NFKC')
    .trim()
    .replace(new RegExp(`${symbol}s?$`, 'i'), '');
}

/** Returns the metric value, null for blank text, and NaN for text that is not a number. */
export function parseNumberInput(
  name: FigureName,
  input: NumberInput,
  units: UnitSystem
): number | null {
  if (typeof input === 'number') return input;
  if (input.trim() === '') return null;
  const { symbol, factor } = getFigureUnit(name, units);
  const text = removeUnitSymbol(input, symbol);
  // "1.200" is 1.2 kWh but 1200 lb. No range contains both readings.
  const hasThousands = getDisplayRange(name, units).max >= 1000;
  const value = parseDecimal(hasThousands ? text.replace(GROUP_SEPARATOR_PATTERN, '$1') : text);
  return (value ?? NaN) / factor;
}

/** Keeps the decimals that the rider typed, and drops those that a unit conversion adds. */
export function getDisplayValue(name: FigureName, metricValue: number, units: UnitSystem): number {
  const isConvertible = getFigureUnit(name, 'imperial').factor !== 1;
  const value = round(metricValue * getFigureUnit(name, units).factor, 6);
  return isConvertible && value !== round(value, 2) ? Math.round(value) : value;
}

/** Rounds converted bounds inwards, so that each displayed bound is a valid input. */
export function getDisplayRange(name: FigureName, units: UnitSystem): NumberRange {
  const { min, max } = VEHICLE_RANGES[name];
  const { factor } = getFigureUnit(name, units);
  if (factor === 1) return { min, max };
  return { min: Math.ceil(min * factor), max: Math.floor(max * factor) };
}
