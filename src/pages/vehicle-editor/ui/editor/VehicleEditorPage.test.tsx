import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { createVehicle } from '../../../../../test/factories/vehicle';
import { selectOption } from '../../../../../test/support/controls';
import { advanceTime, pressButton, user } from '../../../../../test/support/renderApp';
import {
  fillFields,
  openNewVehicleEditor,
  openVehicleEditor,
  readStoredVehicles,
  VALID_FIELDS,
} from '../../../../../test/support/vehicleEditor';

const HIGHWAY_LABEL = 'Consumption at 110 km/h';

function getMotorwaySwitch() {
  return screen.getByRole('switch', { name: 'May use motorways' });
}

async function getFocusedFieldLabel() {
  await advanceTime(100);
  return TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label'];
}

describe('saving', () => {
  it('stores a custom vehicle', async () => {
    await openNewVehicleEditor();
    await selectOption('Motorcycle');
    await pressButton('Charging');
    await pressButton('Type 1');
    await fillFields({ ...VALID_FIELDS, 'Usable capacity': ' 1,74 ', 'Charger power': '0.65' });

    await pressButton('Save');

    expect(await readStoredVehicles()).toMatchObject([
      {
        type: 'motorcycle',
        catalogModelId: null,
        name: 'City runabout',
        capacityKwh: 1.74,
        consumptionWhKm: 30,
        highwayConsumptionWhKm: null,
        topSpeedKmh: 45,
        massKg: 175,
        chargerPowerKw: 0.65,
        connectors: ['household', 'type2', 'type3a'],
      },
    ]);
  });

  it('adds one vehicle after a double tap', async () => {
    await openNewVehicleEditor();
    await fillFields(VALID_FIELDS);
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(await readStoredVehicles()).toHaveLength(1);
  });

  it('focuses the first invalid field', async () => {
    await openNewVehicleEditor();
    await fillFields({ ...VALID_FIELDS, Consumption: '', 'Total mass': '' });

    await pressButton('Save');

    expect(await getFocusedFieldLabel()).toBe('Consumption');
  });

  it('focuses an invalid field in the collapsed Charging section', async () => {
    await openVehicleEditor(createVehicle());
    await pressButton('Charging');
    await fillFields({ 'Charger power': '650' });
    await pressButton('Charging');

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter 0.1–25 kW');
    expect(await getFocusedFieldLabel()).toBe('Charger power');
  });

  it('names the expected unit when a field holds another', async () => {
    await openVehicleEditor(createVehicle());
    await fillFields({ 'Usable capacity': '26 Ah' });

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a number in kWh');
  });
});

describe('after a failed write', () => {
  beforeEach(async () => {
    await openNewVehicleEditor();
    await fillFields(VALID_FIELDS);
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
    await pressButton('Save');
    await screen.findByText(/Couldn’t save on this phone/);
  });

  it('stores the vehicle on the next Save', async () => {
    await pressButton('Save');

    expect(await readStoredVehicles()).toHaveLength(1);
  });

  it('closes without an offer to discard the vehicle, which is in memory', async () => {
    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'City runabout' })).toBeOnTheScreen();
  });
});

it('updates the typical range while the rider types', async () => {
  await openNewVehicleEditor();

  await fillFields({ 'Usable capacity': '5', Consumption: '48' });

  expect(screen.getByLabelText('Typical range: 104 km')).toBeOnTheScreen();
});

it('keeps the last plug selected', async () => {
  await openVehicleEditor(createVehicle({ connectors: ['household'] }));
  await pressButton('Charging');

  await pressButton('Household plug');

  expect(screen.getByRole('button', { name: 'Household plug' })).toBeSelected();
  expect(screen.getByText('Keep at least one plug')).toBeOnTheScreen();
});

it('shows a decimal comma in German', async () => {
  await openVehicleEditor(createVehicle({ capacityKwh: 1.74 }), { languageTag: 'de-DE' });

  expect(screen.getByLabelText('Nettokapazität')).toHaveDisplayValue('1,74');
});

describe('motorways', () => {
  it('turns the switch off, with the reason, below 90 km/h', async () => {
    await openVehicleEditor(createVehicle({ topSpeedKmh: 120, motorwayAllowed: true }));

    await fillFields({ 'Top speed': '89' });

    expect(getMotorwaySwitch()).toBeDisabled();
    expect(getMotorwaySwitch()).not.toBeChecked();
    expect(screen.getByText('Not available below 90 km/h')).toBeOnTheScreen();
  });

  it('hides the highway consumption at 70 km/h', async () => {
    await openVehicleEditor(createVehicle({ topSpeedKmh: 70 }));

    expect(screen.queryByLabelText(HIGHWAY_LABEL)).not.toBeOnTheScreen();
  });

  it('shows an empty highway consumption above 70 km/h', async () => {
    await openNewVehicleEditor();

    await fillFields({ ...VALID_FIELDS, 'Top speed': '71' });

    expect(screen.getByLabelText(HIGHWAY_LABEL)).toHaveDisplayValue('');
  });

  it.each([
    ['fills an empty highway consumption', null, '70'],
    ['keeps an entered highway consumption', 85, '85'],
  ])('%s when switched on', async (_title, highwayConsumptionWhKm, expectedText) => {
    await openVehicleEditor(
      createVehicle({ topSpeedKmh: 120, consumptionWhKm: 50, highwayConsumptionWhKm })
    );

    await user.press(getMotorwaySwitch());

    expect(screen.getByLabelText(HIGHWAY_LABEL)).toHaveDisplayValue(expectedText);
  });
});

describe('imperial units', () => {
  const preferences = { units: 'imperial' };

  it('changes no figure that the rider did not edit', async () => {
    const figures = {
      consumptionWhKm: 47.3,
      highwayConsumptionWhKm: 66,
      topSpeedKmh: 90,
      massKg: 226,
    };
    await openVehicleEditor(createVehicle(figures), { preferences });
    await fillFields({ Name: 'Renamed' });

    await pressButton('Save');

    expect(await readStoredVehicles()).toMatchObject([{ ...figures, name: 'Renamed' }]);
  });

  it('states a range in the displayed unit', async () => {
    await openVehicleEditor(createVehicle(), { preferences });
    await fillFields({ 'Total mass': '100' });

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter 111–1322 lb');
  });
});

describe('closing', () => {
  beforeEach(() => openVehicleEditor(createVehicle()));

  it('returns to Garage without a question when nothing was edited', async () => {
    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Garage' })).toBeOnTheScreen();
  });

  it('asks after a back gesture', async () => {
    await fillFields({ Name: 'Renamed' });

    // The native stack sends this event to the screen when it has blocked the gesture.
    await fireEventAsync(screen.getByText('Edit vehicle'), 'nativeDismissCancelled', {
      nativeEvent: { dismissCount: 1 },
    });

    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });

  it('keeps an edit after Keep editing', async () => {
    await fillFields({ Name: 'Renamed' });

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Renamed');
  });

  it('drops an edit after Discard', async () => {
    await fillFields({ Name: 'Renamed' });

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByRole('button', { name: 'Daily scooter' })).toBeOnTheScreen();
  });
});
