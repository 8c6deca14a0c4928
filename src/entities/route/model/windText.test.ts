import { getFormatter } from '@/shared/format';
import { i18n } from '@/shared/i18n';

import { getWindText } from './windText';

const t = i18n.getFixedT('en');
const formatter = getFormatter({ locale: 'en', units: 'metric' });

it.each([
  [10, 4.2, 'Headwind 4\u00A0km/h'],
  [10, -7, 'Tailwind 7\u00A0km/h'],
  [10, 0.3, 'Wind 10\u00A0km/h'],
  [0.4, 0.4, 'No wind'],
])('describes windKmh %d with headwindKmh %d as "%s"', (windKmh, headwindKmh, expectedText) => {
  expect(getWindText({ windKmh, headwindKmh }, t, formatter)).toBe(expectedText);
});

it('returns null without weather', () => {
  expect(getWindText({ windKmh: null, headwindKmh: null }, t, formatter)).toBeNull();
});
