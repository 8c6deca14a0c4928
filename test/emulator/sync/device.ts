import { ApiError, preferencesSchema, tripPlanSchema, vehicleSchema } from '@arrivolt/core';

import { createSyncClient } from '@/features/sync-data/model/syncClient';
import { createApiClient } from '@/shared/api/apiClient';
import { createRecordCollection, createVersionedStorage } from '@/shared/storage';

import { createVehicle } from '../../factories/vehicle';
import { createMemoryStorage } from '../../fakes/memoryStorage';
import { API_URL } from '../support/requests';
import { createAccountUser } from '../support/users';

export const MINUTE_MS = 60_000;
export const YEAR_MS = 365 * 24 * 60 * MINUTE_MS;

/** The emulator starts a worker process for each concurrent request, which is slow under load. */
const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;

export async function dropRequest() {
  throw new ApiError('networkError', 'The test dropped the request');
}

export async function dropResponse(sendRequest) {
  await sendRequest();
  throw new ApiError('timeout', 'The test dropped the response');
}

/** Runs the app's storage, sync client and API client against the emulators. */
export async function createDevice({
  user,
  storage = createMemoryStorage(),
  clock = { offsetMs: 0 },
} = {}) {
  const versionedStorage = createVersionedStorage(storage);
  const getNowMs = () => Date.now() + clock.offsetMs;
  const createCollection = (name, schema) =>
    createRecordCollection({ name, version: 1, schema, storage: versionedStorage, getNowMs });
  const collections = {
    vehicles: createCollection('vehicles', vehicleSchema),
    trips: createCollection('trips', tripPlanSchema),
    prefs: createCollection('prefs', preferencesSchema),
  };
  const client = createSyncClient({ collections, storage: versionedStorage });
  await Promise.all([client, ...Object.values(collections)].map(({ load }) => load()));

  const interceptors = [];
  const requests = [];
  const reportedErrors = [];

  function signIn({ uid, idToken }) {
    const apiClient = createApiClient({
      baseUrl: API_URL,
      getIdToken: async () => idToken,
      timeoutMs: REQUEST_TIMEOUT_MS,
    });
    function syncRecords(userId, request) {
      requests.push(request);
      const sendRequest = (body = request) => apiClient.syncRecords(userId, body);
      const interceptor = interceptors.shift();
      return interceptor ? interceptor(sendRequest, request) : sendRequest();
    }
    client.setSession({
      userId: uid,
      api: { ...apiClient, syncRecords },
      reportError: (error) => reportedErrors.push(error),
    });
  }

  if (user) signIn(user);

  return {
    ...client,
    ...collections,
    storage,
    clock,
    requests,
    reportedErrors,
    signIn,
    signOut: () => client.setSession(null),
    /** Returns a new instance with only the stored data, signed in as `user`. */
    restart: () => createDevice({ user, storage, clock }),
    /** Each interceptor receives `(sendRequest, request)` for one of the next /sync requests. */
    interceptRequests: (...nextInterceptors) => interceptors.push(...nextInterceptors),
    saveVehicle: (overrides) => collections.vehicles.saveRecord(createVehicle(overrides)),
    listVehicles: () => collections.vehicles.store.getState().records,
    listVehicleNames: () => collections.vehicles.store.getState().records.map(({ name }) => name),
  };
}

/** Returns a new account and two devices that are signed in to it and have not synced. */
export async function createDevicePair() {
  const user = await createAccountUser();
  return { user, phone: await createDevice({ user }), tablet: await createDevice({ user }) };
}

export async function syncInOrder(...devices) {
  for (const device of devices) {
    await device.syncNow();
    if (device.getStatus().state === 'failed') throw new Error('syncNow ended in the state failed');
  }
}

export async function saveVehicles(device, vehicleCount) {
  for (let index = 0; index < vehicleCount; index++) {
    await device.saveVehicle({ id: `vehicle-${index}` });
  }
}
