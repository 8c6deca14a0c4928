import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/renderApp';

it('opens Planner on a later launch', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Planner' })).toBeSelected();
});
