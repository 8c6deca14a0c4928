import { screen } from '@testing-library/react-native';

import { createVehicle } from '../../../../../test/factories/vehicle';
import { pressButton } from '../../../../../test/support/renderApp';
import {
  fillFields,
  openNewVehicleEditor,
  openVehicleEditor,
  readStoredVehicles,
} from '../../../../../test/support/vehicleEditor';

async function searchCatalog(query) {
  await pressButton('Custom model');
  await fillFields({ 'Search maker or model': query });
}

async function pickSeatModel() {
  await searchCatalog('seat mo');
  await pressButton('SEAT MÓ 125, 4.93 kWh · 95 km/h, typical range 117 km');
}

it('says that the prefilled figures are typical', async () => {
  await openNewVehicleEditor();

  await pickSeatModel();

  expect(screen.getByLabelText('Usable capacity')).toHaveDisplayValue('4.93');
  expect(screen.getByText(/^Typical values/)).toBeOnTheScreen();
});

it('saves a model with an edited figure', async () => {
  await openNewVehicleEditor();
  await pickSeatModel();
  await fillFields({ 'Total mass': '250' });

  await pressButton('Save');

  expect(await readStoredVehicles()).toMatchObject([
    { catalogModelId: 'seat-mo-125', name: 'SEAT MÓ 125', capacityKwh: 4.93, massKg: 250 },
  ]);
});

it('applies a model to the vehicle that is being edited', async () => {
  await openVehicleEditor(createVehicle());
  await pickSeatModel();

  await pressButton('Save');

  expect(await readStoredVehicles()).toMatchObject([
    { id: 'vehicle-1', name: 'Daily scooter', capacityKwh: 4.93 },
  ]);
});

it('asks before discarding a picked model', async () => {
  await openNewVehicleEditor();
  await pickSeatModel();

  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
});

it('keeps the figures when the rider switches to a custom model', async () => {
  await openNewVehicleEditor();
  await pickSeatModel();

  await pressButton('Switch to a custom model');
  await pressButton('Save');

  expect(await readStoredVehicles()).toMatchObject([{ catalogModelId: null, capacityKwh: 4.93 }]);
});

it('filters by type', async () => {
  await openNewVehicleEditor();
  await searchCatalog('honda');

  await pressButton('Motorcycles');

  expect(screen.getByRole('button', { name: /^Honda/ })).toHaveTextContent(/WN7/);
});

it('offers a custom vehicle when no model matches', async () => {
  await openNewVehicleEditor();
  await searchCatalog('tesla');

  await pressButton('Enter figures');

  expect(screen.getByRole('heading', { name: 'New vehicle' })).toBeOnTheScreen();
});
