import { screen, within } from '@testing-library/react-native';

import { createTrip } from '../../../../test/factories/demoTrip';
import { createVehicle } from '../../../../test/factories/vehicle';
import { openTab, pressButton, renderApp, restartApp } from '../../../../test/support/renderApp';
import { fillFields, VALID_FIELDS } from '../../../../test/support/vehicleEditor';

const SCOOTER = createVehicle();
const MOTORCYCLE = createVehicle({
  id: 'vehicle-2',
  name: 'Weekend bike',
  type: 'motorcycle',
  catalogModelId: 'zero-sr-f-zf14-4',
  capacityKwh: 12.6,
  consumptionWhKm: 69,
  isActive: false,
});

async function openGarage(options = {}) {
  await renderApp({ vehicles: [SCOOTER, MOTORCYCLE], ...options });
  await openTab('Garage');
}

async function openDeleteDialog(name) {
  await pressButton(`Actions for ${name}`);
  await pressButton('Delete');
}

function getActiveStar() {
  return screen.getByRole('button', { name: /is your active vehicle$/ });
}

it('shows the model, range and capacity on a card', async () => {
  await openGarage();

  const card = within(screen.getByRole('button', { name: 'Weekend bike' }));

  expect(card.getByText('Zero SR/F ZF14.4')).toBeOnTheScreen();
  expect(card.getByLabelText('Typical range: 183 km')).toBeOnTheScreen();
  expect(card.getByLabelText('Capacity: 12.6 kWh')).toBeOnTheScreen();
});

it('leads from the first vehicle to Planner', async () => {
  await openGarage({ vehicles: [] });
  await pressButton('Add vehicle');
  await fillFields(VALID_FIELDS);
  await pressButton('Save');

  await pressButton('Plan a trip');

  expect(screen.getByRole('tab', { name: 'Planner' })).toBeSelected();
});

it('omits the first-trip prompt for a rider with a saved trip', async () => {
  await openGarage({ trips: [createTrip()] });

  expect(screen.queryByRole('button', { name: 'Plan a trip' })).not.toBeOnTheScreen();
});

it('keeps the starred vehicle active after a restart', async () => {
  await openGarage();
  await pressButton('Set Weekend bike as active');

  await restartApp();
  await openTab('Garage');

  expect(getActiveStar()).toHaveAccessibleName('Weekend bike is your active vehicle');
});

it('opens the editor from the menu', async () => {
  await openGarage();

  await pressButton('Actions for Weekend bike');
  await pressButton('Edit');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Weekend bike');
});

describe('deletion', () => {
  it('names the next active vehicle and counts the affected trips', async () => {
    const trips = [
      createTrip(),
      createTrip({ id: 'trip-2' }),
      createTrip({ id: 'trip-3', vehicleId: 'vehicle-2' }),
    ];
    await openGarage({ trips });

    await openDeleteDialog('Daily scooter');

    expect(
      screen.getByText(
        'Weekend bike becomes your active vehicle. 2 saved trips will ask for another vehicle.'
      )
    ).toBeOnTheScreen();
  });

  it('names no other vehicle for an inactive one', async () => {
    await openGarage();

    await openDeleteDialog('Weekend bike');

    expect(screen.getByText('This can’t be undone.')).toBeOnTheScreen();
  });

  it('keeps the vehicle after Cancel', async () => {
    await openGarage();
    await openDeleteDialog('Daily scooter');

    await pressButton('Cancel');

    expect(getActiveStar()).toHaveAccessibleName('Daily scooter is your active vehicle');
  });

  it('is confirmed by a toast', async () => {
    await openGarage();
    await openDeleteDialog('Daily scooter');

    await pressButton('Delete');

    expect(await screen.findByText('Vehicle deleted')).toBeOnTheScreen();
  });

  it('activates the next vehicle', async () => {
    await openGarage();
    await openDeleteDialog('Daily scooter');

    await pressButton('Delete');

    expect(getActiveStar()).toHaveAccessibleName('Weekend bike is your active vehicle');
  });

  it('shows the empty state after the last vehicle', async () => {
    await openGarage({ vehicles: [SCOOTER] });
    await openDeleteDialog('Daily scooter');

    await pressButton('Delete');

    expect(screen.getByRole('heading', { name: 'Add your first vehicle' })).toBeOnTheScreen();
  });
});
