import { createDevicePair, syncInOrder } from './device';

/** Simulates an app whose schema differs from the server's. */
function invalidateRecord(message, id) {
  const records = message.records.map((entry) =>
    entry.record.id === id ? { ...entry, record: { ...entry.record, capacityKwh: 999 } } : entry
  );
  return { ...message, records };
}

async function createPairWithVehicles() {
  const { phone, tablet } = await createDevicePair();
  for (const id of ['a', 'b', 'c']) await phone.saveVehicle({ id, name: id });
  return { phone, tablet };
}

function invalidateNextUpload(device, id) {
  device.interceptRequests((sendRequest, request) => sendRequest(invalidateRecord(request, id)));
}

it('delivers the valid records around an invalid one', async () => {
  const { phone, tablet } = await createPairWithVehicles();
  invalidateNextUpload(phone, 'b');

  await syncInOrder(phone, tablet);

  expect(tablet.listVehicleNames()).toEqual(['a', 'c']);
});

it('dequeues an invalid record and counts it as rejected', async () => {
  const { phone } = await createPairWithVehicles();
  invalidateNextUpload(phone, 'b');

  await syncInOrder(phone);

  expect(phone.getStatus()).toMatchObject({ pendingCount: 0, rejectedCount: 1 });
});

it('keeps a rejected edit on the device when its older cloud version arrives', async () => {
  const { phone, tablet } = await createPairWithVehicles();
  await syncInOrder(phone);
  await tablet.saveVehicle({ id: 'b', name: 'Rejected edit' });
  invalidateNextUpload(tablet, 'b');

  await syncInOrder(tablet);

  expect(tablet.listVehicleNames()).toEqual(['a', 'Rejected edit', 'c']);
});

it('uploads a rejected record again after a restart', async () => {
  const { phone, tablet } = await createPairWithVehicles();
  invalidateNextUpload(phone, 'b');
  await syncInOrder(phone);

  await syncInOrder(await phone.restart(), tablet);

  expect(tablet.listVehicleNames()).toEqual(['a', 'b', 'c']);
});

describe('an invalid record in a response', () => {
  async function downloadInvalidRecord() {
    const { phone, tablet } = await createPairWithVehicles();
    tablet.interceptRequests(async (sendRequest) => invalidateRecord(await sendRequest(), 'b'));
    await syncInOrder(phone, tablet);
    return tablet;
  }

  it('is skipped', async () => {
    const tablet = await downloadInvalidRecord();

    expect(tablet.listVehicleNames()).toEqual(['a', 'c']);
  });

  it('is reported', async () => {
    const tablet = await downloadInvalidRecord();

    expect(tablet.reportedErrors).toHaveLength(1);
  });

  it('counts as rejected', async () => {
    const tablet = await downloadInvalidRecord();

    expect(tablet.getStatus().rejectedCount).toBe(1);
  });

  it('is downloaded again after a restart', async () => {
    const tablet = await downloadInvalidRecord();
    const restartedTablet = await tablet.restart();

    await syncInOrder(restartedTablet);

    expect(restartedTablet.listVehicleNames()).toEqual(['a', 'b', 'c']);
  });
});
