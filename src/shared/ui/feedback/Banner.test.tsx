import { renderAsync } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Banner } from './Banner';

it.each([
  { tone: 'danger', expectedCalls: [['No route']] },
  { tone: 'neutral', expectedCalls: [] },
])('announces only an error to VoiceOver (tone $tone)', async ({ tone, expectedCalls }) => {
  AccessibilityInfo.announceForAccessibility.mockClear();

  await renderAsync(<Banner tone={tone} title="No route" />);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(expectedCalls);
});
