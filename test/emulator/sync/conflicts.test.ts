import { selectActiveVehicle } from '@/entities/vehicle/model/activeVehicle';

import { createPreferences } from '../../factories/preferences';
import { createDevicePair, dropResponse, MINUTE_MS, syncInOrder, YEAR_MS } from './device';

/** Both devices hold the default vehicle, last edited an hour ago. */
async function createSyncedPair() {
  const { phone, tablet } = await createDevicePair();
  phone.clock.offsetMs = -60 * MINUTE_MS;
  await phone.saveVehicle();
  phone.clock.offsetMs = 0;
  await syncInOrder(phone, tablet);
  return { phone, tablet };
}

it('delivers an old offline edit to a device that synced after it was made', async () => {
  const { phone, tablet } = await createSyncedPair();
  phone.clock.offsetMs = -30 * MINUTE_MS;
  await phone.saveVehicle({ name: 'Edited offline' });

  await syncInOrder(phone, tablet);

  expect(tablet.listVehicleNames()).toEqual(['Edited offline']);
});

it('replaces an old offline edit with a newer edit of the same record', async () => {
  const { phone, tablet } = await createSyncedPair();
  phone.clock.offsetMs = -30 * MINUTE_MS;
  await phone.saveVehicle({ name: 'Older' });
  await tablet.saveVehicle({ name: 'Newer' });

  await syncInOrder(tablet, phone);

  expect(phone.listVehicleNames()).toEqual(['Newer']);
});

it('keeps the first upload of two edits with equal updatedAt', async () => {
  const { phone, tablet } = await createSyncedPair();
  // Each device stamps its edit 1 ms after the shared version.
  phone.clock.offsetMs = -YEAR_MS;
  tablet.clock.offsetMs = -YEAR_MS;
  await phone.saveVehicle({ name: 'First' });
  await tablet.saveVehicle({ name: 'Second' });

  await syncInOrder(phone, tablet);

  expect(tablet.listVehicleNames()).toEqual(['First']);
});

it('keeps a deletion against an older edit that is uploaded later', async () => {
  const { phone, tablet } = await createSyncedPair();
  tablet.clock.offsetMs = -MINUTE_MS;
  await tablet.saveVehicle({ name: 'Older edit' });
  await phone.vehicles.deleteRecord('vehicle-1');

  await syncInOrder(phone, tablet, phone);

  expect([phone.listVehicles(), tablet.listVehicles()]).toEqual([[], []]);
});

it('selects the same vehicle on both devices when each activated another', async () => {
  const { phone, tablet } = await createDevicePair();
  phone.clock.offsetMs = -MINUTE_MS;
  await phone.saveVehicle({ id: 'a', isActive: true });
  await tablet.saveVehicle({ id: 'b', isActive: true });

  await syncInOrder(phone, tablet, phone);

  const activeIds = [phone, tablet].map((device) => selectActiveVehicle(device.listVehicles()).id);
  expect(activeIds).toEqual(['b', 'b']);
});

describe('a wrong clock', () => {
  it.each([
    ['behind', -YEAR_MS],
    ['ahead', YEAR_MS],
  ])('delivers an edit made a year %s', async (_direction, offsetMs) => {
    const { phone, tablet } = await createSyncedPair();
    phone.clock.offsetMs = offsetMs;
    await phone.saveVehicle({ name: 'Edited' });

    await syncInOrder(phone, tablet);

    expect(tablet.listVehicleNames()).toEqual(['Edited']);
  });

  it('does not let the retry of an edit made a year ahead overwrite a later edit', async () => {
    const { phone, tablet } = await createSyncedPair();
    phone.clock.offsetMs = YEAR_MS;
    await phone.saveVehicle({ name: 'Earlier' });
    phone.interceptRequests((sendRequest) => sendRequest(), dropResponse);
    await phone.syncNow();
    await tablet.saveVehicle({ name: 'Later' });
    const restartedPhone = await phone.restart();

    await syncInOrder(tablet, restartedPhone);

    expect(restartedPhone.listVehicleNames()).toEqual(['Later']);
  });

  it('keeps a restamped edit against an earlier one stamped 4 minutes ahead', async () => {
    const { phone, tablet } = await createDevicePair();
    tablet.clock.offsetMs = 4 * MINUTE_MS;
    await tablet.saveVehicle({ name: 'Earlier' });
    await syncInOrder(tablet, phone);
    phone.clock.offsetMs = YEAR_MS;
    await phone.saveVehicle({ name: 'Later' });

    await syncInOrder(phone, tablet);

    expect(tablet.listVehicleNames()).toEqual(['Later']);
  });
});

describe('preferences', () => {
  it("replaces a new phone's defaults with the account's older preferences", async () => {
    const { phone, tablet } = await createDevicePair();
    await tablet.prefs.saveRecord(createPreferences({ language: 'de' }));
    await syncInOrder(tablet);
    await phone.prefs.saveRecord(createPreferences({ language: 'en' }));

    await syncInOrder(phone, tablet);

    const languages = [phone, tablet].map(({ prefs }) => prefs.getRecord('default').language);
    expect(languages).toEqual(['de', 'de']);
  });

  it('delivers a change made after the first sync', async () => {
    const { phone, tablet } = await createDevicePair();
    await tablet.prefs.saveRecord(createPreferences({ units: 'metric' }));
    await syncInOrder(tablet, phone);
    await phone.prefs.saveRecord(createPreferences({ units: 'imperial' }));

    await syncInOrder(phone, tablet);

    expect(tablet.prefs.getRecord('default').units).toBe('imperial');
  });
});
