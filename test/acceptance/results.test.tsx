import { screen } from '@testing-library/react-native';

import { createRoadCharger } from '../factories/straightRoad';
import { pressButton, user } from '../support/renderApp';
import { getGauge, getRouteTabs, planDemoTrip, planRoadTrip } from '../support/routeResults';

it('check 4: arrives with 15.0 % and status OK after 34 km', async () => {
  await planRoadTrip([0, 34]);

  expect(getGauge()).toHaveTextContent('15.0%');
  expect(screen.getByText('OK')).toBeOnTheScreen();
});

it('check 4: arrives with 10.0 %, status Below reserve and a banner after 36 km', async () => {
  await planRoadTrip([0, 36]);

  expect(getGauge()).toHaveTextContent('10.0%');
  expect(screen.getByText('Below reserve')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/Arrives at 10.0 %, reserve 15 %/);
});

it('check 5: shows Unreachable after 50 km, with an empty gauge', async () => {
  await planRoadTrip([0, 50]);

  expect(screen.getByText('Unreachable')).toBeOnTheScreen();
  expect(getGauge()).toHaveTextContent('0%');
});

it('check 7: inserts a charging stop that keeps every arrival above the reserve', async () => {
  await planRoadTrip([0, 50], { autoCharge: true, chargers: [createRoadCharger(30)] });

  expect(screen.getByLabelText('Charging stop on the map: Charger at km 30')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /to 30.0 %. Lowest charge 25.0 %/ })).toBeOnTheScreen();
  expect(screen.getByText('OK')).toBeOnTheScreen();
});

it('check 12: shows a tab for each of three routes', async () => {
  await planDemoTrip();

  expect(getRouteTabs()).toHaveLength(3);
});

it('check 12: shows the route of the selected tab in Trip Detail', async () => {
  await planDemoTrip();

  await user.press(getRouteTabs()[1]);
  await pressButton('Select route');

  expect(await screen.findByRole('button', { name: 'Export route' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance: 102.3 km')).toBeOnTheScreen();
});
