import { act, screen, within } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { moveSlider } from '../../../../test/support/controls';
import { pressButton } from '../../../../test/support/renderApp';
import {
  getGauge,
  getRouteTabs,
  planDemoTrip,
  planRoadTrip,
} from '../../../../test/support/routeResults';

jest.mock('expo-haptics');

describe('live recalculation', () => {
  it('updates gauge, banner and map from the start charge', async () => {
    await planRoadTrip([0, 20]);
    await pressButton('Start 100 %');

    await moveSlider('Start charge', 60);

    expect(getGauge()).toHaveTextContent('10.0%');
    expect(screen.getByText('Arrives at 10.0 %, reserve 15 %')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reserve reached after 18.0 km')).toBeOnTheScreen();
  });

  it('updates the tabs from the start charge', async () => {
    await planDemoTrip();
    await pressButton('Start 85 %');

    await moveSlider('Start charge', 100);

    expect(getRouteTabs()[0]).toHaveAccessibleName(/24.9 % on arrival, OK/);
  });

  it('updates the status from the reserve while offline', async () => {
    const app = await planRoadTrip([0, 36]);
    await app.setOnline(false);
    await pressButton('Start 100 %');

    await moveSlider('Reserve', 10);

    expect(screen.getByText('OK')).toBeOnTheScreen();
  });

  it('adds no time for a charging stop that is reached above its target', async () => {
    await planRoadTrip([0, { km: 4, chargeTargetPct: 80 }, 20], { startChargePct: 50 });
    await pressButton('Start 50 %');

    await moveSlider('Start charge', 100);

    expect(screen.getByText('30 min riding · no charging stop')).toBeOnTheScreen();
  });

  it('plays one haptic for each status change', async () => {
    await planRoadTrip([0, 20]);
    await pressButton('Start 100 %');
    notificationAsync.mockClear();

    for (const startChargePct of [70, 64, 60, 49]) await moveSlider('Start charge', startChargePct);

    expect(notificationAsync.mock.calls).toEqual([['warning'], ['error']]);
  });

  it('keeps the new start charge after Done', async () => {
    await planRoadTrip([0, 20]);
    await pressButton('Start 100 %');
    await moveSlider('Start charge', 70);

    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Start 70 %' })).toBeOnTheScreen();
  });

  it('keeps the new reserve after Done', async () => {
    await planRoadTrip([0, 20]);
    await pressButton('Start 100 %');
    await moveSlider('Reserve', 30);

    await pressButton('Done');

    expect(getGauge()).toHaveAccessibleName('Battery on arrival 50.0 %, reserve 30 %');
  });

  it('updates the map from a fix that follows Done', async () => {
    await planRoadTrip([0, 20]);
    await pressButton('Start 100 %');
    await moveSlider('Start charge', 40);
    await pressButton('Done');

    await pressButton('Leave with 65 %');

    expect(screen.queryByLabelText(/^Battery empty after/)).toBeNull();
  });
});

describe('chart scrubbing', () => {
  const PLOT_CENTER_X = 340;

  // `fireGestureHandler` always ends the gesture, which would remove the cursor again.
  async function changeScrubState(oldState, state) {
    const { handlerTag } = getByGestureTestId('chart-scrub');
    const event = { handlerTag, oldState, state, x: PLOT_CENTER_X };
    await act(async () => DeviceEventEmitter.emit('onGestureHandlerStateChange', event));
  }

  it('shows the distance and the battery under the finger', async () => {
    await planRoadTrip([0, 20]);

    await changeScrubState(State.BEGAN, State.ACTIVE);

    const chart = within(screen.getByRole('img', { name: /^Chart/ }));
    expect(chart.getByText('10.0 km')).toBeOnTheScreen();
    expect(chart.getByText('75.0 %')).toBeOnTheScreen();
  });

  it('marks the position on the map', async () => {
    await planRoadTrip([0, 20]);

    await changeScrubState(State.BEGAN, State.ACTIVE);

    expect(screen.getByLabelText('Position after 10.0 km')).toBeOnTheScreen();
  });

  it('removes the cursor when the system cancels the gesture', async () => {
    await planRoadTrip([0, 20]);
    await changeScrubState(State.BEGAN, State.ACTIVE);

    await changeScrubState(State.ACTIVE, State.CANCELLED);

    expect(screen.queryByLabelText(/^Position after/)).toBeNull();
  });
});
