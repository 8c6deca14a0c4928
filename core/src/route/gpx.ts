import XmlBuilder from 'fast-xml-builder';

import { decodePolyline } from '../geometry/polyline';
import type { Coordinate } from '../schemas/place';
import type { RouteOption } from '../schemas/routeOption';

const COORDINATE_DECIMAL_COUNT = 6;
const DEFAULT_FILE_STEM = 'route';
/** At up to 4 bytes a code point, this stays below the 255-byte limit of a file name. */
const MAX_FILE_STEM_LENGTH = 60;

/** XML 1.0 forbids these characters, even as character references. */
const INVALID_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

function removeInvalidCharacters(text: string): string {
  return text.replace(INVALID_XML_CHARACTERS, '');
}

function createPositionAttributes({ lat, lng }: Coordinate): Record<string, string> {
  return {
    '@_lat': lat.toFixed(COORDINATE_DECIMAL_COUNT),
    '@_lon': lng.toFixed(COORDINATE_DECIMAL_COUNT),
  };
}

/**
 * Returns a GPX 1.1 document with the waypoints in order and the route as a track. It has no `rte`
 * element, because an importing app would calculate its own roads for that.
 */
export function createGpx({ name, route }: { name: string; route: RouteOption }): string {
  const trackName = removeInvalidCharacters(name);
  const builder = new XmlBuilder({
    ignoreAttributes: false,
    format: true,
    suppressEmptyNode: true,
  });
  return builder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Arrivolt',
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      metadata: {
        name: trackName,
        copyright: {
          '@_author': 'OpenStreetMap contributors',
          license: 'https://www.openstreetmap.org/copyright',
        },
      },
      wpt: route.waypoints.map((waypoint) => ({
        ...createPositionAttributes(waypoint),
        name: removeInvalidCharacters(waypoint.label),
        type: waypoint.kind,
      })),
      trk: {
        name: trackName,
        trkseg: { trkpt: decodePolyline(route.polyline).map(createPositionAttributes) },
      },
    },
  });
}

/** Keeps the letters and digits of `name`, in any script, and joins its words with hyphens. */
export function createGpxFileName(name: string): string {
  const truncatedName = Array.from(name).slice(0, MAX_FILE_STEM_LENGTH).join('');
  const words = truncatedName.match(WORD_PATTERN) ?? [DEFAULT_FILE_STEM];
  return `${words.join('-')}.gpx`;
}
