import fakeSecureStore from '../../../test/fakes/fakeSecureStore';
import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store/build/ExpoSecureStore', () =>
  jest.requireActual('../../../test/fakes/fakeSecureStore')
);

const KEY = 'firebase:authUser:AIza_key-1:[DEFAULT]';

function failWriteAfter(successCount) {
  const writeValue = fakeSecureStore.setValueWithKeyAsync;
  const spy = jest.spyOn(fakeSecureStore, 'setValueWithKeyAsync');
  for (let index = 0; index < successCount; index += 1) spy.mockImplementationOnce(writeValue);
  spy.mockRejectedValueOnce(new Error('write failed'));
}

afterEach(() => {
  jest.restoreAllMocks();
  fakeSecureStore.items.clear();
});

it('returns null for an absent key', async () => {
  expect(await secureStorage.getItem(KEY)).toBeNull();
});

it.each([
  ['a short value', '{"uid":"1"}'],
  ['an empty value', ''],
  ['a value above 2 KB', 'token'.repeat(1000)],
  ['a value of 4-byte characters', `a${'🛵'.repeat(1200)}`],
])("stores %s under Firebase's key", async (_description, value) => {
  await secureStorage.setItem(KEY, value);

  expect(await secureStorage.getItem(KEY)).toBe(value);
});

it('keeps keys apart that differ only in an encoded character', async () => {
  await secureStorage.setItem('user:1', 'first');
  await secureStorage.setItem('user_1', 'second');

  expect(await secureStorage.getItem('user:1')).toBe('first');
});

it.each([0, 1, 2, 3])('keeps the previous value when native write %i fails', async (writeIndex) => {
  await secureStorage.setItem(KEY, 'a'.repeat(1500));
  failWriteAfter(writeIndex);

  await expect(secureStorage.setItem(KEY, 'b'.repeat(1500))).rejects.toThrow('write failed');

  expect(await secureStorage.getItem(KEY)).toBe('a'.repeat(1500));
});

it('appends no chunk of an interrupted write to the next value', async () => {
  failWriteAfter(2);
  await expect(secureStorage.setItem(KEY, 'a'.repeat(1500))).rejects.toThrow('write failed');

  await secureStorage.setItem(KEY, 'short');

  expect(await secureStorage.getItem(KEY)).toBe('short');
});

it('applies overlapping calls in call order', async () => {
  const [, , value] = await Promise.all([
    secureStorage.setItem(KEY, 'a'.repeat(3000)),
    secureStorage.setItem(KEY, 'b'.repeat(600)),
    secureStorage.getItem(KEY),
  ]);

  expect(value).toBe('b'.repeat(600));
});

it('leaves nothing in SecureStore after removeItem', async () => {
  await secureStorage.setItem(KEY, 'a'.repeat(3000));
  await secureStorage.setItem(KEY, 'b'.repeat(600));

  await secureStorage.removeItem(KEY);

  expect(fakeSecureStore.items.size).toBe(0);
});
