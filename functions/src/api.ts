import {
  ApiError,
  chargersRequestSchema,
  elevationRequestSchema,
  geocodeRequestSchema,
  reverseGeocodeRequestSchema,
  routeRequestSchema,
  syncRequestSchema,
  weatherRequestSchema,
} from '@arrivolt/core';
import express, { type Express } from 'express';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import { requireAccount, requireSession } from './http/authentication';
import { createEndpoint, parseBody } from './http/endpoint';
import { handleError } from './http/errorHandler';
import { limitRequestRate } from './http/rateLimit';
import type { Providers } from './providers/providers';
import { limitRouteDistance } from './routeLimits';
import { deleteCloudData, syncRecords } from './sync';

interface ApiDependencies extends Providers {
  auth: Auth;
  firestore: Firestore;
}

export function createApi({ auth, firestore, ...providers }: ApiDependencies): Express {
  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  app.use(requireSession(auth), limitRequestRate());

  app.post('/geocode', createEndpoint(geocodeRequestSchema, providers.searchPlaces));
  app.post(
    '/reverseGeocode',
    createEndpoint(reverseGeocodeRequestSchema, providers.fetchNearestPlace)
  );
  app.post('/route', createEndpoint(routeRequestSchema, limitRouteDistance(providers.fetchRoutes)));
  app.post('/elevation', createEndpoint(elevationRequestSchema, providers.fetchElevations));
  app.post('/weather', createEndpoint(weatherRequestSchema, providers.fetchWeather));
  app.post('/chargers', createEndpoint(chargersRequestSchema, providers.fetchChargers));

  app.post('/sync', requireAccount(auth), async (request, response) => {
    const body = parseBody(request, syncRequestSchema);
    response.json(await syncRecords(firestore, response.locals.uid, body));
  });
  app.post('/deleteCloudData', requireAccount(auth), async (_request, response) => {
    await deleteCloudData(firestore, response.locals.uid);
    response.json({});
  });

  app.use((request) => {
    throw new ApiError('invalidRequest', `${request.method} ${request.path} is not an endpoint`);
  });
  app.use(handleError);
  return app;
}
