import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, user } from './renderApp';

const SEARCH_DURATION_MS = 400;

export async function enterSearchText(text) {
  await user.paste(await screen.findByRole('searchbox'), text);
  await advanceTime(SEARCH_DURATION_MS);
}

/** Searches for `name` on the open search page and picks the place of that name. */
export async function choosePlace(name) {
  await enterSearchText(name);
  await pressButton(new RegExp(`^${name}(,|$)`));
}
