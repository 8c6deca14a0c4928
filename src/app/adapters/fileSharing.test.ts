import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { shareFile } from './fileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const GPX_FILE = {
  name: 'Lake.gpx',
  content: '<gpx>湖</gpx>',
  mimeType: 'application/gpx+xml',
  uti: 'com.topografix.gpx',
};

function readSharedFile() {
  const [uri] = shareAsync.mock.lastCall;
  return new File(uri).text();
}

it('opens the share sheet with a file URI and the type for each platform', async () => {
  await shareFile(GPX_FILE);

  expect(shareAsync).toHaveBeenLastCalledWith('file:///mock/cache/Lake.gpx', {
    mimeType: 'application/gpx+xml',
    UTI: 'com.topografix.gpx',
    dialogTitle: 'Lake.gpx',
  });
});

it('writes the content to the shared file', async () => {
  await shareFile(GPX_FILE);

  expect(await readSharedFile()).toBe('<gpx>湖</gpx>');
});

it('replaces an earlier file of the same name', async () => {
  await shareFile(GPX_FILE);

  await shareFile({ ...GPX_FILE, content: '<gpx/>' });

  expect(await readSharedFile()).toBe('<gpx/>');
});
