import { createVehicle } from '../../factories/vehicle';
import { adminFirestore } from '../support/admin';
import { postJson } from '../support/requests';
import { createAccountUser } from '../support/users';
import { readCloudRecords } from './cloudRecords';

const vehicle = createVehicle({ updatedAt: '2025-01-01T00:00:00.000Z' });

async function postSync(user, { vehicles = [], ...extraFields }) {
  const records = vehicles.map((record) => ({ collection: 'vehicles', record }));
  const { body } = await postJson('/sync', { lastSyncAt: null, records, ...extraFields }, user);
  return body;
}

function createUserPair() {
  return Promise.all([createAccountUser(), createAccountUser()]);
}

describe("another user's uid in the body", () => {
  it("returns none of that user's records", async () => {
    const [owner, caller] = await createUserPair();
    await postSync(owner, { vehicles: [vehicle] });

    const { records } = await postSync(caller, { uid: owner.uid });

    expect(records).toEqual([]);
  });

  it("stores the record under the token's uid", async () => {
    const [owner, caller] = await createUserPair();

    await postSync(caller, { uid: owner.uid, vehicles: [{ ...vehicle, uid: owner.uid }] });

    expect(await readCloudRecords(owner, 'vehicles')).toEqual([]);
    expect(await readCloudRecords(caller, 'vehicles')).toEqual([vehicle]);
  });

  it("deletes none of that user's records", async () => {
    const [owner, caller] = await createUserPair();
    await postSync(owner, { vehicles: [vehicle] });

    const { status } = await postJson('/deleteCloudData', { uid: owner.uid }, caller);

    expect(status).toBe(200);
    expect(await readCloudRecords(owner, 'vehicles')).toEqual([vehicle]);
  });
});

it('stores no role or plan from the body or from a record', async () => {
  const user = await createAccountUser();
  const privileges = { role: 'admin', plan: 'premium' };

  await postSync(user, { ...privileges, vehicles: [{ ...vehicle, ...privileges }] });

  const userSnapshot = await adminFirestore.doc(`users/${user.uid}`).get();
  expect(userSnapshot.data()).toEqual({ lastSequenceMs: expect.any(Number), deletedAtMs: 0 });
  expect(await readCloudRecords(user, 'vehicles')).toEqual([vehicle]);
});

it('stores only the id and the timestamp of a deleted record', async () => {
  const user = await createAccountUser();

  await postSync(user, { vehicles: [{ ...vehicle, deleted: true }] });

  expect(await readCloudRecords(user, 'vehicles')).toEqual([
    { id: 'vehicle-1', updatedAt: '2025-01-01T00:00:00.000Z', deleted: true },
  ]);
});

it.each([
  ['an id that is a path', { ...vehicle, id: 'a/b/c' }, 'a/b/c'],
  ['a record that is not an object', 'text', null],
])('rejects %s', async (_description, record, expectedId) => {
  const user = await createAccountUser();

  const { rejectedRecords } = await postSync(user, { vehicles: [record] });

  expect(rejectedRecords).toEqual([
    { collection: 'vehicles', id: expectedId, reason: 'invalidRecord' },
  ]);
});
