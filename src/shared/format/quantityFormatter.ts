import type { UnitSystem } from '@arrivolt/core';
import { round } from 'es-toolkit/math/round';

import { DISPLAY_UNITS, type DisplayUnit } from './displayUnits';

export interface Quantity {
  value: string;
  unit: string;
  /** `value` and `unit`, joined so that no line breaks between them. */
  text: string;
}

const UNSPACED_PERCENT_LOCALE_PATTERN = /^(it|zh)\b/;

type FractionDigits = 0 | 1 | 2;

export interface QuantityFormatter {
  /** Has no group separator, so that `parseDecimal` reads it back. */
  formatDecimal: (value: number) => string;
  formatDistance: (distanceM: number, fractionDigits?: FractionDigits) => Quantity;
  formatElevation: (elevationM: number) => Quantity;
  formatSpeed: (speedKmh: number) => Quantity;
  formatConsumption: (consumptionWhKm: number, fractionDigits?: FractionDigits) => Quantity;
  formatTemperature: (tempC: number) => Quantity;
  formatEnergy: (energyWh: number) => Quantity;
  formatCapacity: (capacityKwh: number) => Quantity;
  formatPower: (powerKw: number) => Quantity;
  formatPercent: (pct: number, fractionDigits?: FractionDigits) => Quantity;
}

export function createQuantityFormatter(locale: string, units: UnitSystem): QuantityFormatter {
  const { distance, elevation, speed, consumption } = DISPLAY_UNITS[units];
  const numberFormats = {
    0: createNumberFormat(locale, 0),
    1: createNumberFormat(locale, 1),
    2: createNumberFormat(locale, 2),
  };
  const decimalFormat = new Intl.NumberFormat(locale, { useGrouping: false });

  function formatValue(value: number, unit: string, fractionDigits: FractionDigits): Quantity {
    // `|| 0` replaces -0, which Intl prints with its sign.
    const roundedValue = Number(value.toFixed(fractionDigits)) || 0;
    return createQuantity(numberFormats[fractionDigits].format(roundedValue), unit);
  }

  function formatInUnit(
    value: number,
    unit: DisplayUnit,
    fractionDigits: FractionDigits
  ): Quantity {
    return formatValue(value * unit.factor, unit.symbol, fractionDigits);
  }

  function formatPercent(pct: number, fractionDigits: FractionDigits = 0): Quantity {
    const quantity = formatValue(pct, '%', fractionDigits);
    const isUnspaced = UNSPACED_PERCENT_LOCALE_PATTERN.test(locale);
    return isUnspaced ? { ...quantity, text: `${quantity.value}%` } : quantity;
  }

  return {
    formatDecimal: (value) => decimalFormat.format(value),
    formatDistance: (distanceM, fractionDigits = 1) =>
      formatInUnit(distanceM, distance, fractionDigits),
    formatElevation: (elevationM) => formatInUnit(elevationM, elevation, 0),
    formatSpeed: (speedKmh) => formatInUnit(speedKmh, speed, 0),
    formatConsumption: (consumptionWhKm, fractionDigits = 0) =>
      formatInUnit(consumptionWhKm, consumption, fractionDigits),
    formatTemperature: (tempC) =>
      units === 'metric' ? formatValue(tempC, '°C', 0) : formatValue(tempC * 1.8 + 32, '°F', 0),
    formatEnergy: (energyWh) => formatValue(energyWh / 1000, 'kWh', 2),
    formatCapacity: (capacityKwh) =>
      formatValue(capacityKwh, 'kWh', capacityKwh === round(capacityKwh, 1) ? 1 : 2),
    formatPower: (powerKw) => createQuantity(decimalFormat.format(powerKw), 'kW'),
    formatPercent,
  };
}

function createNumberFormat(locale: string, fractionDigits: FractionDigits): Intl.NumberFormat {
  return new Intl.NumberFormat(locale, {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}

function createQuantity(value: string, unit: string): Quantity {
  return { value, unit, text: `${value}\u00A0${unit}` };
}
