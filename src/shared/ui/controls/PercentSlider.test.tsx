import { fireEvent, render, screen } from '@testing-library/react-native';

import { PercentSlider } from './PercentSlider';

function renderSlider(valuePct, onChange = jest.fn()) {
  render(
    <PercentSlider
      label="Reserve"
      valuePct={valuePct}
      rangePct={{ min: 0, max: 50 }}
      color="primary"
      onChange={onChange}
    />
  );
  return screen.getByRole('adjustable', { name: 'Reserve' });
}

it('announces the value instead of the position on the track', () => {
  expect(renderSlider(15)).toHaveAccessibilityValue({ text: '15 %' });
});

it.each([
  { actionName: 'increment', valuePct: 15, expectedPct: 20 },
  { actionName: 'decrement', valuePct: 15, expectedPct: 10 },
  { actionName: 'increment', valuePct: 48, expectedPct: 50 },
  { actionName: 'decrement', valuePct: 2, expectedPct: 0 },
])(
  'changes $valuePct to $expectedPct on the accessibility action $actionName',
  ({ actionName, valuePct, expectedPct }) => {
    const onChange = jest.fn();
    const slider = renderSlider(valuePct, onChange);

    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });

    expect(onChange).toHaveBeenCalledWith(expectedPct);
  }
);
