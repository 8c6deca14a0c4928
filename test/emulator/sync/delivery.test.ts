import { createTrip } from '../../factories/demoTrip';
import { readCloudRecords } from './cloudRecords';
import { createDevicePair, dropRequest, dropResponse, saveVehicles, syncInOrder } from './device';

it('check 11: a vehicle added on one device appears on the other', async () => {
  const { phone, tablet } = await createDevicePair();
  await phone.saveVehicle({ name: 'Vespa' });

  await syncInOrder(phone, tablet);

  expect(tablet.listVehicleNames()).toEqual(['Vespa']);
});

it('delivers a trip with every field', async () => {
  const { phone, tablet } = await createDevicePair();
  const trip = createTrip({ name: 'Bar <Sole> & 湖' });
  await phone.trips.saveRecord(trip);

  await syncInOrder(phone, tablet);

  expect(tablet.trips.getRecord(trip.id)).toEqual({ ...trip, updatedAt: expect.any(String) });
});

it('delivers more than one page in each direction', async () => {
  const { phone, tablet } = await createDevicePair();
  await saveVehicles(phone, 200);
  await phone.trips.saveRecord(createTrip());

  await syncInOrder(phone, tablet);

  expect(phone.requests.map(({ records }) => records.length)).toEqual([200, 1]);
  expect(tablet.requests).toHaveLength(2);
  expect([tablet.vehicles.getEntries().size, tablet.trips.getEntries().size]).toEqual([200, 1]);
});

it('delivers both uploads of two overlapping syncs', async () => {
  const { phone, tablet } = await createDevicePair();
  await phone.saveVehicle({ id: 'a', name: 'From phone' });
  await tablet.saveVehicle({ id: 'b', name: 'From tablet' });

  await Promise.all([syncInOrder(phone), syncInOrder(tablet)]);
  await syncInOrder(phone, tablet);

  expect(phone.listVehicleNames()).toEqual(['From phone', 'From tablet']);
  expect(tablet.listVehicleNames()).toEqual(['From phone', 'From tablet']);
});

it('uploads a record once when one device starts two syncs together', async () => {
  const { phone } = await createDevicePair();
  await phone.saveVehicle();

  await Promise.all([phone.syncNow(), phone.syncNow()]);

  expect(phone.requests.flatMap(({ records }) => records)).toHaveLength(1);
});

it('delivers an edit made during a sync', async () => {
  const { phone, tablet } = await createDevicePair();
  await phone.saveVehicle({ name: 'Before' });
  phone.interceptRequests(async (sendRequest) => {
    await phone.saveVehicle({ name: 'During' });
    return sendRequest();
  });

  await syncInOrder(phone, tablet);

  expect(tablet.listVehicleNames()).toEqual(['During']);
});

it('keeps a record queued after a lost response', async () => {
  const { phone } = await createDevicePair();
  await phone.saveVehicle();
  phone.interceptRequests(dropResponse);

  await phone.syncNow();

  expect(phone.getStatus()).toMatchObject({ state: 'failed', pendingCount: 1, syncedAt: null });
});

it('empties the queue without a duplicate on the retry after a lost response', async () => {
  const { user, phone } = await createDevicePair();
  await phone.saveVehicle();
  phone.interceptRequests(dropResponse);
  await phone.syncNow();

  await phone.syncNow();

  expect(phone.getStatus()).toMatchObject({ state: 'synced', pendingCount: 0 });
  expect(await readCloudRecords(user, 'vehicles')).toHaveLength(1);
});

it('uploads the whole queue after a restart', async () => {
  const { phone, tablet } = await createDevicePair();
  await saveVehicles(phone, 2);
  await syncInOrder(phone);
  await phone.vehicles.deleteRecord('vehicle-0');
  await phone.saveVehicle({ id: 'vehicle-1', name: 'Edited' });
  await phone.saveVehicle({ id: 'vehicle-2', name: 'Added' });
  phone.interceptRequests(dropRequest);
  await phone.syncNow();

  await syncInOrder(await phone.restart(), tablet);

  expect(tablet.listVehicleNames()).toEqual(['Edited', 'Added']);
});

it('downloads a record again when it could not be persisted', async () => {
  const { phone, tablet } = await createDevicePair();
  await phone.saveVehicle({ name: 'Vespa' });
  await syncInOrder(tablet, phone);
  jest.spyOn(tablet.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  await tablet.syncNow();
  const restartedTablet = await tablet.restart();

  await syncInOrder(restartedTablet);

  expect(restartedTablet.listVehicleNames()).toEqual(['Vespa']);
});

it('restores a corrupt local record from the cloud', async () => {
  const { phone } = await createDevicePair();
  await phone.saveVehicle({ id: 'a', name: 'Vespa' });
  await syncInOrder(phone);
  phone.storage.items.set('vehicles/a', '{"vers');
  const restartedPhone = await phone.restart();

  await syncInOrder(restartedPhone);

  expect(restartedPhone.listVehicleNames()).toEqual(['Vespa']);
});
