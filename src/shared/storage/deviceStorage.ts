import AsyncStorage from '@react-native-async-storage/async-storage';

import { createVersionedStorage } from './versionedStorage';

export const deviceStorage = createVersionedStorage(AsyncStorage);
