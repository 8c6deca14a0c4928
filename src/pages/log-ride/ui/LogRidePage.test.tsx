import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createVehicle } from '../../../../test/factories/vehicle';
import { selectOption } from '../../../../test/support/controls';
import {
  advanceTime,
  openTab,
  pressButton,
  restartApp,
  user,
} from '../../../../test/support/renderApp';
import { renderRoadTripDetail, renderTripDetail } from '../../../../test/support/tripDetail';

/** The vehicle has 1 kWh and uses 25 Wh/km, so its typical range is 40 km. */
async function renderLogRide(positions) {
  await renderRoadTripDetail(positions);
  await pressButton('Log ride');
}

async function submitArrival(text) {
  await user.paste(screen.getByLabelText('You arrived with'), text);
  await pressButton('Compare with estimate');
  await advanceTime(0);
}

async function findStoredRange() {
  await restartApp();
  await openTab('Garage');
  return screen.findByLabelText(/^Typical range/);
}

describe('the form', () => {
  it('offers only the stops before any charging, with the last one selected', async () => {
    await renderLogRide([0, 10, { km: 20, chargeTargetPct: 100 }, 30]);

    expect(screen.getAllByRole('radio')).toHaveLength(2);
    expect(screen.getByRole('radio', { name: /Km 20/ })).toBeChecked();
  });

  it.each([
    { text: '', expectedError: 'Enter a number from 0 to 100' },
    { text: '90', expectedError: 'Can’t be more than you left with' },
  ])('rejects the arrival "$text" with its cause', async ({ text, expectedError }) => {
    await renderLogRide([0, 20]);
    await user.paste(screen.getByLabelText('You left with'), '80');

    await submitArrival(text);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it('asks before it discards an entered charge', async () => {
    await renderLogRide([0, 20]);
    await user.paste(screen.getByLabelText('You arrived with'), '30');

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('is replaced by an explanation when the vehicle was deleted', async () => {
    await renderTripDetail({}, { vehicles: [createVehicle({ id: 'vehicle-2' })] });

    await pressButton('Log ride');

    expect(screen.getByText('This trip’s vehicle was deleted')).toBeOnTheScreen();
  });
});

describe('the proposal', () => {
  it('shows the old and the new range', async () => {
    await renderLogRide([0, 20]);

    await submitArrival('30');

    expect(screen.getByLabelText('Typical range: from 40 km to 33 km')).toBeOnTheScreen();
  });

  it('uses the chosen stop and the corrected start charge', async () => {
    await renderLogRide([0, 10, 20]);
    await selectOption(/Km 10/);
    await user.paste(screen.getByLabelText('You left with'), '80');

    await submitArrival('60');

    expect(screen.getByLabelText('Consumption: from 25.0 Wh/km to 22.5 Wh/km')).toBeOnTheScreen();
  });

  it.each([
    { buttonName: 'Update', expectedRange: /33 km/ },
    { buttonName: 'Cancel', expectedRange: /40 km/ },
  ])(
    'leaves a stored range of $expectedRange after $buttonName',
    async ({ buttonName, expectedRange }) => {
      await renderLogRide([0, 20]);
      await submitArrival('30');

      await pressButton(buttonName);

      expect(await findStoredRange()).toHaveTextContent(expectedRange);
    }
  );

  it('stores the new range on Retry after a failed write', async () => {
    await renderLogRide([0, 20]);
    await submitArrival('30');
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await pressButton('Update');

    await pressButton('Retry');

    expect(await findStoredRange()).toHaveTextContent(/33 km/);
  });

  it('returns to results that are out of date after the update', async () => {
    await renderLogRide([0, 20]);
    await submitArrival('30');

    await pressButton('Update');

    expect(await screen.findByText('These results are out of date')).toBeOnTheScreen();
  });
});

describe('a declined ride', () => {
  it.each([
    { km: 2, arrivalText: '91', expectedReason: /less than 10 % of the battery/ },
    { km: 20, arrivalText: '85', expectedReason: /outside 10–300 Wh\/km/ },
    { km: 20, arrivalText: '50', expectedReason: /already match this ride/ },
  ])(
    'gives the reason for an arrival of $arrivalText after $km km',
    async ({ km, arrivalText, expectedReason }) => {
      await renderLogRide([0, km]);

      await submitArrival(arrivalText);

      expect(screen.getByText(expectedReason)).toBeOnTheScreen();
    }
  );
});
