import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/renderApp';
import {
  fillFields,
  openNewVehicleEditor,
  readStoredVehicles,
  VALID_FIELDS,
} from '../support/vehicleEditor';

it('check 2: a capacity of 0.1 kWh shows the valid range and saves nothing', async () => {
  await openNewVehicleEditor();
  await fillFields({ ...VALID_FIELDS, 'Usable capacity': '0.1' });

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter 0.3–30 kWh');
  expect(await readStoredVehicles()).toEqual([]);
});
