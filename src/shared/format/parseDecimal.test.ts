import { parseDecimal } from './parseDecimal';

it.each(['1.74', '1,74', ' 1.74 ', '1, 74', '１．７４', '１，７４', '1。74', '\u00A01.74'])(
  'reads %j as 1.74',
  (text) => {
    expect(parseDecimal(text)).toBe(1.74);
  }
);

it('reads a space before three digits as a group separator', () => {
  expect(parseDecimal('1 200')).toBe(1200);
});

it.each(['', ' ', 'abc', '1.2.3', '1,200.5', '1 74', '1e3', '0x10', 'Infinity'])(
  'returns null for %j',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  }
);
