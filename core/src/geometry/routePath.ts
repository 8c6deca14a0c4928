import { getItem, getLastItem } from '../math/getItem';
import { findFractionalIndex, getFraction, interpolateItems } from '../math/interpolation';
import { getPrefixSums } from '../math/prefixSums';
import type { Coordinate } from '../schemas/place';
import { getDistanceM } from './distance';
import { decodePolyline } from './polyline';

/** A decoded polyline, addressed by the router's distance from its start. */
export interface RoutePath {
  coordinates: Coordinate[];
  distanceM: number;
  /** The length of the polyline itself, which differs slightly from `distanceM`. */
  lengthM: number;
  getCoordinateAt: (distanceM: number) => Coordinate;
  /** Returns a fractional index into `coordinates`. */
  findVertexIndex: (distanceM: number) => number;
  /** The inverse of `findVertexIndex`. */
  getDistanceAtVertexM: (vertexIndex: number) => number;
  sliceBetween: (startM: number, endM: number) => Coordinate[];
}

/** Decodes the polyline of a route or of one leg. */
export function createRoutePath(route: { polyline: string; distanceM: number }): RoutePath {
  const coordinates = decodePolyline(route.polyline);
  const vertexLengthsM = getPrefixSums(
    coordinates.slice(1).map((end, index) => getDistanceM(getItem(coordinates, index), end))
  );
  const lengthM = getLastItem(vertexLengthsM);

  function findVertexIndex(distanceM: number): number {
    return findFractionalIndex(
      vertexLengthsM,
      getFraction(0, route.distanceM, distanceM) * lengthM
    );
  }

  function getCoordinateAt(distanceM: number): Coordinate {
    const vertexIndex = findVertexIndex(distanceM);
    return {
      lat: interpolateItems(coordinates, vertexIndex, ({ lat }) => lat),
      lng: interpolateItems(coordinates, vertexIndex, ({ lng }) => lng),
    };
  }

  function getDistanceAtVertexM(vertexIndex: number): number {
    const vertexLengthM = interpolateItems(vertexLengthsM, vertexIndex, (valueM) => valueM);
    return getFraction(0, lengthM, vertexLengthM) * route.distanceM;
  }

  function sliceBetween(startM: number, endM: number): Coordinate[] {
    const innerVertices = coordinates.slice(
      Math.floor(findVertexIndex(startM)) + 1,
      Math.ceil(findVertexIndex(endM))
    );
    return [getCoordinateAt(startM), ...innerVertices, getCoordinateAt(endM)];
  }

  return {
    coordinates,
    distanceM: route.distanceM,
    lengthM,
    getCoordinateAt,
    findVertexIndex,
    getDistanceAtVertexM,
    sliceBetween,
  };
}
