import { ApiError, type Charger } from '@arrivolt/core';
import { z } from 'zod';

import type { ChargerProvider } from '../providers';
import { createUpstreamClient, parseUpstreamResponse } from '../upstream';
import { createStationQuery } from './stationQuery';
import { getConnectors, getStationLabel, isUsableStation } from './stationTags';

const positionSchema = z.object({ lat: z.number(), lon: z.number() });

const elementSchema = z.object({
  type: z.enum(['node', 'way', 'relation']),
  id: z.int(),
  tags: z.record(z.string(), z.string()),
});

/** A node has its own position. A station mapped as an area has a `center`. */
const stationSchema = z.union([
  elementSchema.extend(positionSchema.shape),
  elementSchema
    .extend({ center: positionSchema })
    .transform(({ center, ...element }) => ({ ...element, ...center })),
]);

const responseSchema = z.object({
  // A relation has no position if its members lie outside the server's extract.
  elements: z.array(z.union([stationSchema, elementSchema.transform(() => null)])),
  remark: z.string().default(''),
});

function convertToCharger({ type, id, tags, lat, lon }: z.infer<typeof stationSchema>): Charger {
  return {
    id: `${type}-${id}`,
    label: getStationLabel(tags),
    lat,
    lng: lon,
    connectors: getConnectors(tags),
  };
}

export function createOverpassProvider(baseUrl: string): ChargerProvider {
  const fetchUpstream = createUpstreamClient('Overpass', baseUrl);

  return {
    async fetchChargers(request) {
      const response = await fetchUpstream('/api/interpreter', {
        method: 'POST',
        body: new URLSearchParams({ data: createStationQuery(request) }),
      });
      const { elements, remark } = parseUpstreamResponse(response, responseSchema);

      // A query that exceeds its time or memory limit ends with HTTP 200 and partial `elements`.
      if (remark.startsWith('runtime error')) {
        const code = remark.includes('timed out') ? 'upstreamTimeout' : 'upstreamError';
        throw new ApiError(code, 'Overpass aborted the query with a runtime error');
      }

      return elements
        .filter((station) => station !== null)
        .filter((station) => isUsableStation(station.tags))
        .map(convertToCharger);
    },
  };
}
