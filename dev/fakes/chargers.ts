import { decodePolyline, getDistanceM } from '@arrivolt/core';

import type { ChargerProvider } from '../../functions/src/providers/providers';
import { demoRegion } from '../demo-region';

export const fakeChargerProvider: ChargerProvider = {
  async fetchChargers({ polyline, withinM }) {
    // Each demo charger stands beside a place, and each place is a vertex of its roads.
    const vertices = decodePolyline(polyline);
    return demoRegion.chargers.filter((charger) =>
      vertices.some((vertex) => getDistanceM(vertex, charger) <= withinM)
    );
  },
};
