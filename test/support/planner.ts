import { fireEventAsync, screen } from '@testing-library/react-native';

import { createDailyScooter } from '../factories/demoTrip';
import { renderApp } from './renderApp';
import { createDraftEntries } from './tripEntries';

/** Launches the app on Planner. `draft` holds the options of `createDraftEntries`. */
export function renderPlanner(draft = {}, appOptions = {}) {
  const storageEntries = createDraftEntries(draft);
  return renderApp({ vehicles: [createDailyScooter()], storageEntries, ...appOptions });
}

export function getPlanButton() {
  return screen.getByRole('button', { name: 'Plan' });
}

export function queryResultCard() {
  return screen.queryByRole('button', { name: / · planned / });
}

/** `actionName` is the accessibility action of the stop's drag handle: `moveUp` or `moveDown`. */
export async function moveStopRow(label, actionName) {
  const handle = screen.getByRole('button', { name: `Reorder ${label}` });
  await fireEventAsync(handle, 'accessibilityAction', { nativeEvent: { actionName } });
}
