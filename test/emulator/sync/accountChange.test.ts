import { createAccountUser } from '../support/users';
import { readCloudRecords } from './cloudRecords';
import { createDevice, createDevicePair, syncInOrder } from './device';

/** `phone` holds the first account's vehicle and is signed in to the second, which has its own. */
async function signInToSecondAccount() {
  const { user: firstUser, phone } = await createDevicePair();
  const secondUser = await createAccountUser();
  const otherPhone = await createDevice({ user: secondUser });
  await phone.saveVehicle({ id: 'a', name: 'First account' });
  await otherPhone.saveVehicle({ id: 'b', name: 'Second account' });
  await syncInOrder(phone, otherPhone);
  phone.signIn(secondUser);
  return { firstUser, secondUser, phone };
}

it("uploads a guest's records after the first sign-in", async () => {
  const phone = await createDevice();
  await phone.saveVehicle({ name: 'Guest scooter' });
  const user = await createAccountUser();

  phone.signIn(user);
  await syncInOrder(phone);

  expect(await readCloudRecords(user, 'vehicles')).toMatchObject([{ name: 'Guest scooter' }]);
});

describe('another account on the same phone', () => {
  it('receives no request until the rider chooses', async () => {
    const { phone } = await signInToSecondAccount();
    await phone.saveVehicle({ id: 'c' });
    const requestCount = phone.requests.length;

    await phone.syncNow();

    expect(phone.getStatus()).toMatchObject({ state: 'accountConflict', syncedAt: null });
    expect(phone.requests).toHaveLength(requestCount);
  });

  it("receives the phone's records on merge", async () => {
    const { secondUser, phone } = await signInToSecondAccount();

    await phone.resolveAccountConflict('merge');

    expect(phone.listVehicleNames()).toEqual(['First account', 'Second account']);
    expect(await readCloudRecords(secondUser, 'vehicles')).toHaveLength(2);
  });

  it("receives none of the first account's deletions on merge", async () => {
    const { phone } = await signInToSecondAccount();
    await phone.vehicles.deleteRecord('b');

    await phone.resolveAccountConflict('merge');

    expect(phone.listVehicleNames()).toContain('Second account');
  });

  it("replaces the phone's records on replace", async () => {
    const { phone } = await signInToSecondAccount();

    await phone.resolveAccountConflict('replace');

    expect(phone.listVehicleNames()).toEqual(['Second account']);
  });

  it("leaves the first account's cloud data on replace", async () => {
    const { firstUser, phone } = await signInToSecondAccount();

    await phone.resolveAccountConflict('replace');

    expect(await readCloudRecords(firstUser, 'vehicles')).toMatchObject([
      { name: 'First account' },
    ]);
  });
});

it('asks before uploading when the stored account link is unreadable', async () => {
  const { phone } = await createDevicePair();
  await phone.saveVehicle();
  await syncInOrder(phone);
  phone.storage.items.set('accountLink', '{"vers');

  const restartedPhone = await phone.restart();

  expect(restartedPhone.getStatus().state).toBe('accountConflict');
});

it.each([
  ['sign-out', (device) => device.signOut()],
  ['an account change', async (device) => device.signIn(await createAccountUser())],
])('ignores a response that arrives after %s', async (_event, endSession) => {
  const { phone, tablet } = await createDevicePair();
  await tablet.saveVehicle();
  phone.interceptRequests(async (sendRequest) => {
    const response = await sendRequest();
    await endSession(phone);
    return response;
  });

  await syncInOrder(tablet, phone);

  expect(phone.listVehicles()).toEqual([]);
});
