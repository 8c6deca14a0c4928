import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, renderHookAsync } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { updatePreferences } from '@/entities/preferences';
import { setAccount } from '@/entities/session';
import { DependenciesContext } from '@/shared/dependencies';

import { createFakeApi } from '../../../../test/fakes/fakeApi';
import { resetStores } from '../../../../test/support/resettableStores';
import { useAutoSync } from './useAutoSync';
import { useSyncStatus } from './useSyncStatus';

const ACCOUNT = { userId: 'user-1', email: 'rider@example.com' };

function actAndAdvanceTime(action, durationMs = 0) {
  return act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(durationMs);
  });
}

async function renderAutoSync({ account = ACCOUNT, isOnline = true } = {}) {
  await AsyncStorage.clear();
  resetStores();
  setAccount(account);
  onlineManager.setOnline(isOnline);
  const api = createFakeApi();
  const dependencies = { api, crashReporter: { reportError: jest.fn() } };

  const { result } = await renderHookAsync(
    () => {
      useAutoSync();
      return useSyncStatus();
    },
    { wrapper: (props) => <DependenciesContext value={dependencies} {...props} /> }
  );
  return { api, result };
}

it('syncs on launch', async () => {
  const { result } = await renderAutoSync();

  expect(result.current.state).toBe('synced');
});

it("sends nothing after a guest's edit", async () => {
  const { api } = await renderAutoSync({ account: null });

  await actAndAdvanceTime(() => updatePreferences({ units: 'imperial' }), 10_000);

  expect(api.syncRecords).not.toHaveBeenCalled();
});

it('syncs on sign-in', async () => {
  const { api } = await renderAutoSync({ account: null });

  await actAndAdvanceTime(() => setAccount(ACCOUNT));

  expect(api.syncRecords).toHaveBeenCalledWith('user-1', { lastSyncAt: null, records: [] });
});

it('queues an edit while offline', async () => {
  const { result } = await renderAutoSync({ isOnline: false });

  await actAndAdvanceTime(() => updatePreferences({ units: 'imperial' }), 10_000);

  expect(result.current).toMatchObject({ state: 'offline', pendingCount: 1 });
});

it('syncs on reconnect', async () => {
  const { result } = await renderAutoSync({ isOnline: false });

  await actAndAdvanceTime(() => onlineManager.setOnline(true));

  expect(result.current.state).toBe('synced');
});

it('syncs when the app returns to the foreground', async () => {
  const { api } = await renderAutoSync();
  api.syncRecords.mockClear();
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  await actAndAdvanceTime(() => emitAppState('active'));

  expect(api.syncRecords).toHaveBeenCalledTimes(1);
});

it('sends a burst of edits in one request', async () => {
  const { api } = await renderAutoSync();
  api.syncRecords.mockClear();

  await actAndAdvanceTime(() => updatePreferences({ defaultReservePct: 20 }), 1000);
  await actAndAdvanceTime(() => updatePreferences({ defaultReservePct: 25 }), 10_000);

  expect(api.syncRecords).toHaveBeenCalledTimes(1);
});

it('retries a failed sync once a minute', async () => {
  const { api } = await renderAutoSync();
  api.syncRecords.mockClear().mockRejectedValue(new Error('no response'));

  await actAndAdvanceTime(() => updatePreferences({ units: 'imperial' }), 120_000);

  expect(api.syncRecords).toHaveBeenCalledTimes(3);
});

it('sends no request while nothing changes', async () => {
  const { api } = await renderAutoSync();

  await actAndAdvanceTime(() => api.syncRecords.mockClear(), 120_000);

  expect(api.syncRecords).not.toHaveBeenCalled();
});
