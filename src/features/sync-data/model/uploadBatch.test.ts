import { selectUploadBatch } from './uploadBatch';

function createCollection(records = []) {
  const entries = records.map((record) => [record.id, { record, syncStatus: 'queued' }]);
  return { getEntries: () => new Map(entries) };
}

it('keeps a batch of large records under 1 MB', () => {
  const records = Array.from({ length: 200 }, (_, index) => ({
    id: `trip-${index}`,
    labels: '湖'.repeat(5000),
  }));
  const collections = {
    vehicles: createCollection(),
    trips: createCollection(records),
    prefs: createCollection(),
  };

  const batch = selectUploadBatch(collections);

  expect(batch).toHaveLength(59);
  expect(Buffer.byteLength(JSON.stringify(batch))).toBeLessThan(1_000_000);
});
