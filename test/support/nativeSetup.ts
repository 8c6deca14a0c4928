import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [jest.requireActual('../factories/deviceLocale').createDeviceLocale()]),
}));
jest.mock('zustand/vanilla', () => jest.requireActual('./resettableStores'));

// react-native-draggable-flatlist causes this warning when its data first changes.
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!/^InteractionManager has been deprecated/.test(message)) logWarning(message, ...details);
};

// React's scheduler must load before this: importing Testing Library replaces an installed fake
// clock, and the scheduler would keep the `setImmediate` of the discarded one.
beforeAll(() => {
  jest.useFakeTimers();
});

// The time has no offset, so "today" and "yesterday" are the same days in every time zone.
beforeEach(() => {
  jest.setSystemTime(new Date('2027-05-10T12:00'));
});
