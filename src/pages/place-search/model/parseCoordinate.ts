import { type Coordinate, coordinateSchema, type Language } from '@arrivolt/core';

import { parseDecimal } from '@/shared/format';

type ParsedCoordinate = { status: 'valid'; coordinate: Coordinate } | { status: 'outOfRange' };

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const ANGLE = `[+-]?${NUMBER}(?: ?°(?: ?${NUMBER}'(?: ?${NUMBER}")?)?)?`;
const HEMISPHERE = '[NSEWO]';
const SEPARATOR = ' ?[,;/ ] ?';

const PAIR_PATTERNS = [
  new RegExp(`^(${ANGLE})${SEPARATOR}(${ANGLE})$`),
  new RegExp(`^(${ANGLE} ?${HEMISPHERE})(?:${SEPARATOR})?(${ANGLE} ?${HEMISPHERE})$`),
  new RegExp(`^(${HEMISPHERE} ?${ANGLE})(?:${SEPARATOR})?(${HEMISPHERE} ?${ANGLE})$`),
  // In a Google Maps link, !3d and !4d hold the place, and @ only the centre of the view.
  /!3D(-?\d+\.\d+)!4D(-?\d+\.\d+)/,
  /(?:^GEO:|\/@|[?&](?:Q|LL|COORDINATE)=)(-?\d+\.\d+)(?:,|%2C)(-?\d+\.\d+)/,
];

function normalizeText(text: string): string {
  return text
    .replace(/º/g, '°')
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[′’]/g, "'")
    .replace(/''|[“”]/g, '"')
    .replace(/[−–]/g, '-')
    .replace(/[\s()[\]]+/g, ' ')
    .trim();
}

/** Returns decimal degrees, or NaN when the minutes or seconds exceed 60. */
function parseAngle(angle: string, language: Language): number {
  const numbers = angle.match(new RegExp(NUMBER, 'g')) ?? [];
  const [degrees = 0, minutes = 0, seconds = 0] = numbers.map((text) => parseDecimal(text) ?? NaN);
  if (minutes > 60 || seconds > 60) return NaN;
  // O is east in German (Ost), and west in French, Italian and Spanish.
  const negativePattern = language === 'de' ? /[-SW]/ : /[-SWO]/;
  return (negativePattern.test(angle) ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

/** Reads a pair of angles or a map link. Returns null when `text` is neither. */
export function parseCoordinate(text: string, language: Language): ParsedCoordinate | null {
  const normalizedText = normalizeText(text);
  const [, first, second] =
    PAIR_PATTERNS.map((pattern) => pattern.exec(normalizedText)).find(Boolean) ?? [];
  // Two integers are more likely a postcode ("114 55") or road numbers ("E45 N12").
  if (!first || !second || !/[.,°]/.test(first + second)) return null;

  const isLongitudeFirst = /[EWO]/.test(first);
  const [latitude, longitude] = isLongitudeFirst ? [second, first] : [first, second];
  if (/[EWO]/.test(latitude) || /[NS]/.test(longitude)) return { status: 'outOfRange' };

  const { data: coordinate } = coordinateSchema.safeParse({
    lat: parseAngle(latitude, language),
    lng: parseAngle(longitude, language),
  });
  return coordinate ? { status: 'valid', coordinate } : { status: 'outOfRange' };
}
