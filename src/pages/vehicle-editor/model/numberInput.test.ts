import { VEHICLE_RANGES } from '@arrivolt/core';

import { getDisplayRange, getDisplayValue, getFigureUnit } from './numberInput';

it.each([
  ['topSpeedKmh', 45, 'imperial', 28],
  ['topSpeedKmh', 90, 'imperial', 56],
  ['topSpeedKmh', 45.061632, 'metric', 45],
  ['topSpeedKmh', 44.25696, 'imperial', 27.5],
  ['massKg', 175.5, 'metric', 175.5],
  ['massKg', 175, 'imperial', 386],
  ['capacityKwh', 1.745, 'imperial', 1.745],
])('displays %s %d in %s units as %d', (name, metricValue, units, expectedValue) => {
  expect(getDisplayValue(name, metricValue, units)).toBe(expectedValue);
});

it.each([
  ['capacityKwh', 0.3, 30],
  ['consumptionWhKm', 17, 482],
  ['topSpeedKmh', 13, 155],
  ['massKg', 111, 1322],
])('displays the imperial range of %s as %d to %d', (name, min, max) => {
  const unit = getFigureUnit(name, 'imperial');

  expect(getDisplayRange(VEHICLE_RANGES[name], unit)).toEqual({ min, max });
});
