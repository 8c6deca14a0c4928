import { preferencesCollection } from '@/entities/preferences';
import { tripCollection } from '@/entities/trip';
import { vehicleCollection } from '@/entities/vehicle';

import { createSyncClient } from './syncClient';

export const appSyncClient = createSyncClient({
  collections: { vehicles: vehicleCollection, trips: tripCollection, prefs: preferencesCollection },
});

export const {
  load: loadSyncState,
  syncNow,
  resumeSync,
  resolveAccountConflict,
  deleteCloudData,
  unlinkAccount,
} = appSyncClient;
