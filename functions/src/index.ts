import type { Express } from 'express';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit } from 'firebase-functions/core';
import { onRequest } from 'firebase-functions/https';

import { createApi } from './api';
import { readEngineUrl } from './engineUrl';
import { createOpenMeteoProvider } from './providers/open-meteo';
import { createOverpassProvider } from './providers/overpass';
import { createPhotonProvider } from './providers/photon';
import { createValhallaProvider } from './providers/valhalla';

let app: Express;

// A deployment loads this module without the environment; onInit runs only in an instance.
onInit(() => {
  const firebaseApp = initializeApp();
  app = createApi({
    ...createValhallaProvider(readEngineUrl(process.env, 'VALHALLA_URL')),
    ...createPhotonProvider(readEngineUrl(process.env, 'PHOTON_URL')),
    ...createOpenMeteoProvider(readEngineUrl(process.env, 'OPEN_METEO_URL')),
    ...createOverpassProvider(readEngineUrl(process.env, 'OVERPASS_URL')),
    auth: getAuth(firebaseApp),
    firestore: getFirestore(firebaseApp),
  });
});

export const api = onRequest({ maxInstances: 10, memory: '512MiB' }, (request, response) => {
  app(request, response);
});
