import { AppState, DeviceEventEmitter } from 'react-native';

import { subscribeToConnectivity } from './connectivity';

const mockGetCurrentState = jest.fn();

jest.mock('@react-native-community/netinfo/src/internal/nativeModule', () => ({
  configure: jest.fn(),
  getCurrentState: () => mockGetCurrentState(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
}));
// Native Metro resolves this package to its source.
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/src')
);

const listener = jest.fn();
let unsubscribe;

beforeEach(async () => {
  globalThis.fetch = jest.fn();
  mockGetCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  unsubscribe = subscribeToConnectivity(listener);
  await jest.advanceTimersByTimeAsync(0);
  listener.mockClear();
});

afterEach(() => unsubscribe());

function emitNativeState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

it.each([
  { type: 'cellular', isConnected: true, expected: true },
  { type: 'none', isConnected: false, expected: false },
  { type: 'unknown', isConnected: null, expected: true },
  { type: 'unknown', isConnected: false, expected: true },
])('reports $expected for type $type with isConnected $isConnected', ({ expected, ...state }) => {
  emitNativeState(state);

  expect(listener).toHaveBeenLastCalledWith(expected);
});

it('sends no reachability request', async () => {
  await jest.advanceTimersByTimeAsync(120_000);

  expect(globalThis.fetch).not.toHaveBeenCalled();
});

it('reads the state again when the app returns to the foreground', async () => {
  mockGetCurrentState.mockResolvedValue({ type: 'none', isConnected: false });
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  handleAppStateChange('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).toHaveBeenLastCalledWith(false);
});

it('reports nothing after unsubscribing', () => {
  unsubscribe();

  emitNativeState({ type: 'none', isConnected: false });

  expect(listener).not.toHaveBeenCalled();
});
