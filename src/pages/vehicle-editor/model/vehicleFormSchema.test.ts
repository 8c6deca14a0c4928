import { VEHICLE_RANGES } from '@arrivolt/core';

import { CATALOG_MODELS } from '@/entities/vehicle';

import { createVehicle } from '../../../../test/factories/vehicle';
import { getDisplayRange } from './numberInput';
import { createVehicleFormSchema } from './vehicleFormSchema';
import { applyCatalogModel, createFormValues, NEW_VEHICLE_VALUES } from './vehicleFormValues';

function parseForm(values, units = 'metric') {
  const initialValues = createFormValues(createVehicle({ topSpeedKmh: 120 }));
  return createVehicleFormSchema(units).safeParse({ ...initialValues, ...values });
}

function listInvalidFields(values, units) {
  return parseForm(values, units).error?.issues.map((issue) => issue.path[0]) ?? [];
}

it.each(['1,74', '1.74', ' 1.74 ', '１．７４', '１，７４', '1。74'])(
  'reads "%s" as 1.74',
  (text) => {
    expect(parseForm({ capacityKwh: text }).data.capacityKwh).toBe(1.74);
  }
);

it.each(['', ' ', '0.29', '30.01', '-2', 'abc', '1.2.3', '1e1', '0x10'])(
  'rejects the capacity "%s"',
  (text) => {
    expect(listInvalidFields({ capacityKwh: text })).toEqual(['capacityKwh']);
  }
);

it.each(['', '   ', 'x'.repeat(41)])('rejects the name "%s"', (name) => {
  expect(listInvalidFields({ name })).toEqual(['name']);
});

it.each([
  ['consumptionWhKm', '80', 49.71],
  ['topSpeedKmh', '60', 96.56],
  ['massKg', '400', 181.44],
])('converts the imperial %s "%s" to %d', (name, text, expectedValue) => {
  expect(parseForm({ [name]: text }, 'imperial').data[name]).toBeCloseTo(expectedValue);
});

describe.each(['metric', 'imperial'])('in %s units', (units) => {
  it.each(Object.keys(VEHICLE_RANGES))('accepts the displayed bounds of %s', (name) => {
    const { min, max } = getDisplayRange(name, units);

    expect(listInvalidFields({ [name]: String(min) }, units)).toEqual([]);
    expect(listInvalidFields({ [name]: String(max) }, units)).toEqual([]);
  });
});

it.each([
  ['89', false],
  ['90', true],
])('at a top speed of %s km/h, stores motorwayAllowed as %s', (topSpeedKmh, expectedValue) => {
  expect(parseForm({ topSpeedKmh, motorwayAllowed: true }).data.motorwayAllowed).toBe(
    expectedValue
  );
});

it('stores a blank highway consumption as null', () => {
  expect(parseForm({ highwayConsumptionWhKm: ' ' }).data.highwayConsumptionWhKm).toBeNull();
});

it('rejects a highway consumption that is not a number', () => {
  expect(listInvalidFields({ topSpeedKmh: '71', highwayConsumptionWhKm: 'abc' })).toEqual([
    'highwayConsumptionWhKm',
  ]);
});

it('ignores the hidden highway consumption at a top speed of 70 km/h', () => {
  const { data } = parseForm({ topSpeedKmh: '70', highwayConsumptionWhKm: 'abc' });

  expect(data.highwayConsumptionWhKm).toBeNull();
});

it('accepts every catalog model without an edit', () => {
  const rejectedModels = CATALOG_MODELS.filter(
    (model) => !parseForm(applyCatalogModel(NEW_VEHICLE_VALUES, model)).success
  );

  expect(rejectedModels).toEqual([]);
});
