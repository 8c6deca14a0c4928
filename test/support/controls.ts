import Slider from '@react-native-community/slider';
import { fireEventAsync, screen, within } from '@testing-library/react-native';

import { user } from './renderApp';

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export async function selectOption(name) {
  await user.press(await screen.findByRole('radio', { name }));
}

export async function toggleSwitch(name) {
  await user.press(screen.getByRole('switch', { name }));
}

export async function moveSlider(label, valuePct) {
  const slider = within(screen.getByLabelText(label)).UNSAFE_getByType(Slider);
  await fireEventAsync(slider, 'valueChange', valuePct);
}
