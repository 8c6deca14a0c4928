import { type Coordinate, encodePolyline, getDistanceM } from '@arrivolt/core';

import {
  createRoadCharger,
  createRoadWaypoints,
  getRoadCoordinate,
  joinRouteLegs,
} from './straightRoad';
import { createVehicle } from './vehicle';

const SECTION_DISTANCE_M = 1000;
const WEATHER = { tempC: 12, windKmh: 10, windDirDeg: 45 };
const CONNECTOR_SETS = [['type2'], [], ['ccs'], ['household', 'type2']];

function createArray(length: number, createItem) {
  return Array.from({ length }, (_, index) => createItem(index));
}

/** Bends every few hundred metres, and bows `bowKm` to the east of the straight line. */
function createWindingLine(
  start: Coordinate,
  end: Coordinate,
  vertexSpacingM: number,
  bowKm: number
) {
  const distanceM = getDistanceM(start, end);
  const segmentCount = Math.max(1, Math.round(distanceM / vertexSpacingM));
  const kilometerLng = getRoadCoordinate(0, 1).lng - getRoadCoordinate(0).lng;
  return createArray(segmentCount + 1, (index) => {
    const fraction = index / segmentCount;
    const bendKm = 0.05 * Math.sin((fraction * distanceM) / 150);
    const offsetKm = (bowKm + bendKm) * Math.sin(Math.PI * fraction);
    return {
      lat: start.lat + (end.lat - start.lat) * fraction,
      lng: start.lng + (end.lng - start.lng) * fraction + offsetKm * kilometerLng,
    };
  });
}

function createHillyLeg(line: Coordinate[]) {
  const distanceM = getDistanceM(line[0], line.at(-1));
  const sectionCount = Math.ceil(distanceM / SECTION_DISTANCE_M);
  const durationS = distanceM / 22;
  return {
    polyline: encodePolyline(line),
    distanceM,
    durationS,
    elevationsM: createArray(
      Math.ceil(distanceM / 100) + 1,
      (index) => 300 + 40 * Math.sin(index / 20) + 3 * Math.sin(index * 2)
    ),
    sections: createArray(sectionCount, () => ({
      distanceM: distanceM / sectionCount,
      durationS: durationS / sectionCount,
      isFerry: false,
    })),
  };
}

function createWindingRoute(waypoints: Coordinate[], vertexSpacingM: number, bowKm: number) {
  const lines = waypoints
    .slice(1)
    .map((end, index) => createWindingLine(waypoints[index], end, vertexSpacingM, bowKm));
  return joinRouteLegs(lines.map(createHillyLeg), lines.flat());
}

/**
 * Returns the arguments of `planTrip` for a hilly, winding trip with three alternatives. The API
 * caches its responses, so a repeated plan spends its time in `planTrip` alone.
 */
export function createSyntheticTrip({
  distanceKm,
  stopCount = 1,
  chargerCount = 0,
  vertexSpacingM = 30,
  vehicle = {},
}) {
  const chargers = createArray(chargerCount, (index) =>
    createRoadCharger((distanceKm * index) / chargerCount, {
      offsetKm: 2 * Math.sin(index * index),
      connectors: CONNECTOR_SETS[index % CONNECTOR_SETS.length],
    })
  );
  const routesByRequest = new Map();

  async function fetchRoutes(routeRequest) {
    const key = JSON.stringify(routeRequest);
    if (!routesByRequest.has(key)) {
      const bowsKm = routeRequest.alternatives ? [0, 0.6, -0.6] : [0];
      routesByRequest.set(
        key,
        bowsKm.map((bowKm) => createWindingRoute(routeRequest.waypoints, vertexSpacingM, bowKm))
      );
    }
    return routesByRequest.get(key);
  }

  return {
    request: {
      vehicle: createVehicle(vehicle),
      waypoints: createRoadWaypoints(
        createArray(stopCount + 1, (index) => (distanceKm * index) / stopCount)
      ),
      startChargePct: 100,
      reservePct: 15,
      avoidMotorways: false,
      autoCharge: true,
    },
    api: {
      fetchRoutes,
      fetchElevations: async ({ points }) => points.map(() => null),
      fetchWeather: async ({ points }) => points.map(() => WEATHER),
      fetchChargers: async () => chargers,
    },
  };
}
