import { fakeProviders } from '../../dev/fakes';
import { injectFaults } from '../../dev/fakes/faults';

/** Accepts every record, like an account that no other device uses. */
async function acceptRecords(_userId, { records }) {
  const serverTime = new Date().toISOString();
  return { records, rejectedRecords: [], hasMore: false, lastSyncAt: serverTime, serverTime };
}

/** Answers from the demo region, except for the methods in `overrides`. Records every call. */
export function createFakeApi(overrides = {}, faults = {}) {
  const methods = {
    syncRecords: acceptRecords,
    deleteCloudData: async () => undefined,
    ...overrides,
    ...injectFaults({ ...fakeProviders, ...overrides }, faults),
  };
  return Object.fromEntries(
    Object.entries(methods).map(([name, method]) => [name, jest.fn(method)])
  );
}
