import fc from 'fast-check';

import { createAccountUser } from '../support/users';
import { createDevice, dropRequest, dropResponse, syncInOrder, YEAR_MS } from './device';

const CLOCK_OFFSETS_MS = [0, YEAR_MS, -YEAR_MS];
/** The test sends its requests to the emulators in sequence, which is slow under load. */
const TEST_TIMEOUT_MS = 180_000;

jest.setTimeout(TEST_TIMEOUT_MS);

function syncWithInterceptors(device, ...interceptors) {
  device.interceptRequests(...interceptors);
  return device.syncNow();
}

/** Records what the devices did, to tell a lost edit from one that was replaced. */
function createEditLog() {
  const savedIds = new Set();
  const deletedIds = new Set();
  const replacedNames = new Set();
  let editCount = 0;

  return {
    replacedNames,
    listUndeletedIds: () => [...savedIds].filter((id) => !deletedIds.has(id)),
    saveVehicle(device, id) {
      savedIds.add(id);
      replacedNames.add(device.vehicles.getRecord(id)?.name);
      return device.saveVehicle({ id, name: `Edit ${++editCount}` });
    },
    deleteVehicle(device, id) {
      deletedIds.add(id);
      replacedNames.add(device.vehicles.getRecord(id)?.name);
      return device.vehicles.deleteRecord(id);
    },
  };
}

const ACTIONS = {
  save: (device, id, log) => log.saveVehicle(device, id),
  delete: (device, id, log) => log.deleteVehicle(device, id),
  sync: (device) => device.syncNow(),
  dropRequest: (device) => syncWithInterceptors(device, dropRequest),
  dropResponse: (device) => syncWithInterceptors(device, dropResponse),
  saveDuringSync: (device, id, log) =>
    syncWithInterceptors(device, async (sendRequest) => {
      await log.saveVehicle(device, id);
      return sendRequest();
    }),
};

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(CLOCK_OFFSETS_MS.length - 1),
  action: fc.oneof(fc.constant('save'), {
    arbitrary: fc.constantFrom(...Object.keys(ACTIONS)),
    weight: 3,
  }),
  id: fc.constantFrom('a', 'b', 'c'),
  shouldRestart: fc.boolean(),
});

it('converges on three devices, with no edit lost, after random edits and failures', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 12, maxLength: 20 });

  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const user = await createAccountUser();
    const devices = await Promise.all(
      CLOCK_OFFSETS_MS.map((offsetMs) => createDevice({ user, clock: { offsetMs } }))
    );
    const log = createEditLog();

    for (const { deviceIndex, action, id, shouldRestart } of steps) {
      await ACTIONS[action](devices[deviceIndex], id, log);
      if (shouldRestart) devices[deviceIndex] = await devices[deviceIndex].restart();
    }
    await syncInOrder(...devices, ...devices);

    const [vehicles, ...otherVehicleLists] = devices.map((device) => device.listVehicles());
    expect(otherVehicleLists).toEqual([vehicles, vehicles]);
    expect(vehicles.map(({ id }) => id)).toEqual(expect.arrayContaining(log.listUndeletedIds()));
    expect(vehicles.filter(({ name }) => log.replacedNames.has(name))).toEqual([]);
  });

  await fc.assert(property, { seed: 20270108, numRuns: 10, endOnFailure: true });
});
