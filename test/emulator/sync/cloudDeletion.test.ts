import { createPreferences } from '../../factories/preferences';
import { createTrip } from '../../factories/demoTrip';
import { adminAuth, adminFirestore } from '../support/admin';
import { createAccountUser } from '../support/users';
import { readCloudRecords } from './cloudRecords';
import { createDevice, createDevicePair, syncInOrder } from './device';

async function deleteSyncedData() {
  const { user, phone, tablet } = await createDevicePair();
  await phone.saveVehicle({ name: 'Vespa' });
  await phone.trips.saveRecord(createTrip());
  await phone.prefs.saveRecord(createPreferences());
  await syncInOrder(phone, tablet);
  await phone.deleteCloudData();
  return { user, phone, tablet };
}

it('deletes the documents of every collection', async () => {
  const { user } = await deleteSyncedData();

  expect(await adminFirestore.doc(`users/${user.uid}`).listCollections()).toEqual([]);
});

describe('the deleting device, after a restart', () => {
  let restartedPhone;

  beforeAll(async () => {
    const { phone } = await deleteSyncedData();
    restartedPhone = await phone.restart();
  });

  it('keeps its local data', () => {
    expect(restartedPhone.listVehicleNames()).toEqual(['Vespa']);
  });

  it('stays paused', () => {
    expect(restartedPhone.getStatus().state).toBe('paused');
  });
});

describe('a second device that syncs an edit', () => {
  let user;
  let tablet;

  beforeAll(async () => {
    ({ user, tablet } = await deleteSyncedData());
    await tablet.saveVehicle({ name: 'Edited' });
    await syncInOrder(tablet);
  });

  it('is paused', () => {
    expect(tablet.getStatus().state).toBe('paused');
  });

  it('keeps the edit', () => {
    expect(tablet.listVehicleNames()).toEqual(['Edited']);
  });

  it('stores nothing in the cloud', async () => {
    expect(await readCloudRecords(user, 'vehicles')).toEqual([]);
  });
});

it('uploads every record again when the rider resumes', async () => {
  const { user, phone } = await deleteSyncedData();

  await phone.resumeSync();

  expect(phone.getStatus().state).toBe('synced');
  expect(await adminFirestore.doc(`users/${user.uid}`).listCollections()).toHaveLength(3);
});

it('does not deliver a document that an interrupted deletion left behind', async () => {
  const { user, phone } = await deleteSyncedData();
  const [record] = phone.listVehicles();
  await adminFirestore
    .doc(`users/${user.uid}/vehicles/${record.id}`)
    .set({ sequenceMs: 1, record });
  const newPhone = await createDevice({ user });

  await syncInOrder(newPhone);

  expect(newPhone.listVehicles()).toEqual([]);
});

it('syncs with a new account after the account is deleted', async () => {
  const { user, phone } = await deleteSyncedData();
  await adminAuth.deleteUser(user.uid);
  phone.signOut();
  await phone.unlinkAccount(user.uid);
  const newUser = await createAccountUser();

  phone.signIn(newUser);
  await syncInOrder(phone);

  expect(await readCloudRecords(newUser, 'vehicles')).toMatchObject([{ name: 'Vespa' }]);
});
