import { type Coordinate, encodePolyline, getDistanceM } from '@arrivolt/core';

import { createWaypoints } from './waypoints';

const ROAD_START = { lat: 45, lng: 11 };
const LATITUDE_DEGREE_KM = 111.31949;
const ROAD_SPEED_KMH = 40;

/** Returns the point at `km` on a road that runs due north, moved `offsetKm` to the east. */
export function getRoadCoordinate(km: number, offsetKm = 0) {
  const lat = ROAD_START.lat + km / LATITUDE_DEGREE_KM;
  const longitudeDegreeKm = LATITUDE_DEGREE_KM * Math.cos((lat * Math.PI) / 180);
  return { lat, lng: ROAD_START.lng + offsetKm / longitudeDegreeKm };
}

/** Each position is a kilometre of the road, or `{ km, ...overrides }`. The first is the origin. */
export function createRoadWaypoints(positions) {
  const places = positions.map((position) => {
    const { km, ...overrides } = typeof position === 'number' ? { km: position } : position;
    return { label: `Km ${km}`, ...getRoadCoordinate(km), ...overrides };
  });
  return createWaypoints(places);
}

export function createRoadCharger(km: number, { offsetKm = 0, ...overrides } = {}) {
  return {
    id: `node-${km}`,
    label: `Charger at km ${km}`,
    ...getRoadCoordinate(km, offsetKm),
    connectors: ['household'],
    ...overrides,
  };
}

export function createRoadChargers(...positionsKm: number[]) {
  return positionsKm.map((km) => createRoadCharger(km));
}

/** Returns a flat leg of a `/route` response, as long as the straight line unless overridden. */
function createRouteLeg(start: Coordinate, end: Coordinate, overrides = {}) {
  const distanceM = overrides.distanceM ?? Math.round(getDistanceM(start, end));
  const durationS = overrides.durationS ?? (distanceM * 3.6) / ROAD_SPEED_KMH;
  return {
    polyline: encodePolyline([start, end]),
    distanceM,
    durationS,
    elevationsM: Array(Math.ceil(distanceM / 100) + 1).fill(100),
    sections: [{ distanceM, durationS, isFerry: false }],
    ...overrides,
  };
}

export function joinRouteLegs(legs, coordinates: Coordinate[]) {
  return {
    polyline: encodePolyline(coordinates),
    distanceM: legs.reduce((totalM, leg) => totalM + leg.distanceM, 0),
    durationS: legs.reduce((totalS, leg) => totalS + leg.durationS, 0),
    legs,
  };
}

/** Returns one route of a `/route` response. `getLegOverrides` takes a leg's start and end. */
export function createStraightRoute(waypoints: Coordinate[], getLegOverrides = () => ({})) {
  const legs = waypoints
    .slice(1)
    .map((end, index) =>
      createRouteLeg(waypoints[index], end, getLegOverrides(waypoints[index], end))
    );
  return joinRouteLegs(legs, waypoints);
}
