import type { Express } from 'express';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit } from 'firebase-functions/core';
import { onRequest } from 'firebase-functions/https';
import { defineString } from 'firebase-functions/params';

import { createApi } from './api';
import { parseEngineUrl } from './engineUrl';
import { createOpenMeteoProvider } from './providers/open-meteo';
import { createOverpassProvider } from './providers/overpass';
import { createPhotonProvider } from './providers/photon';
import { createValhallaProvider } from './providers/valhalla';

// These have no default, so the Firebase CLI does not deploy without them.
const VALHALLA_URL = defineString('VALHALLA_URL');
const PHOTON_URL = defineString('PHOTON_URL');
const OPEN_METEO_URL = defineString('OPEN_METEO_URL');
const OVERPASS_URL = defineString('OVERPASS_URL');

function readEngineUrl(parameter: ReturnType<typeof defineString>): string {
  return parseEngineUrl(parameter.name, parameter.value());
}

let app: Express;

// A deployment loads this module before the parameters have values; onInit runs only in an instance.
onInit(() => {
  const firebaseApp = initializeApp();
  app = createApi({
    ...createValhallaProvider(readEngineUrl(VALHALLA_URL)),
    ...createPhotonProvider(readEngineUrl(PHOTON_URL)),
    ...createOpenMeteoProvider(readEngineUrl(OPEN_METEO_URL)),
    ...createOverpassProvider(readEngineUrl(OVERPASS_URL)),
    auth: getAuth(firebaseApp),
    firestore: getFirestore(firebaseApp),
  });
});

export const api = onRequest({ maxInstances: 10, memory: '512MiB' }, (request, response) => {
  app(request, response);
});
