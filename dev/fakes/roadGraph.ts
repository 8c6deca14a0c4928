import { getDistanceM, MAX_ROUTE_COUNT, type RouteRequest } from '@arrivolt/core';
import createGraph from 'ngraph.graph';
import { aStar } from 'ngraph.path';

import { getConsecutivePairs } from '../../functions/src/providers/consecutivePairs';
import { type DemoPlace, demoRegion, type DemoRoad } from '../demo-region';
import { convertToSection, type Segment } from './legGeometry';

/** The sparse road network offers only implausible detours between nearer places. */
const MIN_ALTERNATIVE_DISTANCE_M = 25_000;
const USED_ROAD_COST_FACTOR = 2;
/** Keeps a route from taking a long detour to save a minute. */
const DISTANCE_COST_S_PER_M = 0.01;

const graph = createGraph<DemoPlace, DemoRoad>();
for (const place of demoRegion.places) graph.addNode(place.name, place);
for (const road of demoRegion.roads) {
  graph.addLink(road.from, road.to, road);
  graph.addLink(road.to, road.from, { ...road, coordinates: [...road.coordinates].reverse() });
}

function getRoad(from: DemoPlace, to: DemoPlace): DemoRoad {
  const link = graph.getLink(from.name, to.name);
  if (!link) throw new RangeError(`No road joins ${from.name} and ${to.name}`);
  return link.data;
}

function getCostS(road: DemoRoad, topSpeedKmh: number): number {
  const { distanceM, durationS } = convertToSection(road, topSpeedKmh);
  return durationS + distanceM * DISTANCE_COST_S_PER_M;
}

function findCheapestPath(
  from: DemoPlace,
  to: DemoPlace,
  request: RouteRequest,
  usedRoads: Set<DemoRoad>
): DemoPlace[] {
  const pathFinder = aStar(graph, {
    oriented: true,
    blocked: (_from, _to, { data: road }) => request.avoidHighways && road.roadClass === 'motorway',
    distance: (_from, _to, { data: road }) =>
      getCostS(road, request.topSpeedKmh) * (usedRoads.has(road) ? USED_ROAD_COST_FACTOR : 1),
  });
  // The library lists the nodes from the destination to the origin.
  return pathFinder
    .find(from.name, to.name)
    .map((node) => node.data)
    .reverse();
}

function convertToSegment([from, to]: [DemoPlace, DemoPlace]): Segment {
  return { ...getRoad(from, to), startElevationM: from.elevationM, endElevationM: to.elevationM };
}

/** Returns distinct paths, the cheapest first. */
export function findPaths(from: DemoPlace, to: DemoPlace, request: RouteRequest): Segment[][] {
  const hasAlternatives =
    request.alternatives && getDistanceM(from, to) >= MIN_ALTERNATIVE_DISTANCE_M;
  const searchCount = hasAlternatives ? MAX_ROUTE_COUNT : 1;
  const usedRoads = new Set<DemoRoad>();
  const paths: Segment[][] = [];

  for (let searchIndex = 0; searchIndex < searchCount; searchIndex += 1) {
    const placePairs = getConsecutivePairs(findCheapestPath(from, to, request, usedRoads));
    const roads = placePairs.map((pair) => getRoad(...pair));
    if (roads.every((road) => usedRoads.has(road))) break;

    roads.forEach((road) => usedRoads.add(road));
    paths.push(placePairs.map(convertToSegment));
  }
  return paths;
}
