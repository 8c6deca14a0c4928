import { type Connector, CONNECTORS, MAX_LABEL_LENGTH } from '@arrivolt/core';

type Tags = Record<string, string>;

/** The `<type>` of each `socket:<type>` key that fits a connector. */
const SOCKET_TYPES: Record<Connector, string[]> = {
  household: [
    'as3112',
    'bs1363',
    'domestic',
    'nema_5_15',
    'nema_5_20',
    'schuko',
    'sev1011_t13',
    'sev1011_t23',
    'typee',
  ],
  type1: ['type1', 'type1_cable'],
  type2: ['type2', 'type2_cable'],
  type3a: ['type3a'],
  ccs: ['type1_combo', 'type2_combo'],
};

const LABEL_KEYS = ['name', 'operator', 'brand', 'network'];
const TWO_WHEELER_KEYS = ['motorcycle', 'scooter'];
const MOTOR_VEHICLE_KEYS = [...TWO_WHEELER_KEYS, 'moped', 'motorcar', 'car', 'motor_vehicle'];
/** These networks have only DC or Tesla plugs, even where a station lists no socket. */
const INCOMPATIBLE_NETWORK_PATTERN = /^(tesla|ionity)\b|\bsupercharger\b/i;

function hasTag(tags: Tags, keys: string[], values: string[]): boolean {
  return keys.some((key) => values.includes(tags[key] ?? ''));
}

function allowsVehicle(tags: Tags, vehicleKeys: string[]): boolean {
  return hasTag(tags, vehicleKeys, ['yes', 'designated']);
}

function isClosed(tags: Tags): boolean {
  return (
    hasTag(tags, ['access'], ['private', 'no', 'permit']) ||
    hasTag(tags, ['disused'], ['yes']) ||
    hasTag(tags, ['opening_hours'], ['off', 'closed'])
  );
}

function excludesTwoWheelers(tags: Tags): boolean {
  if (allowsVehicle(tags, TWO_WHEELER_KEYS)) return false;

  const isBicycleOnly =
    allowsVehicle(tags, ['bicycle']) && !allowsVehicle(tags, MOTOR_VEHICLE_KEYS);
  return isBicycleOnly || hasTag(tags, TWO_WHEELER_KEYS, ['no']);
}

/** Includes a type that only a subkey such as `socket:type2:output` names. */
function getTaggedSocketTypes(tags: Tags): string[] {
  return Object.keys(tags).flatMap((key) => key.match(/^socket:([^:]+)/)?.[1] ?? []);
}

export function getConnectors(tags: Tags): Connector[] {
  const presentTypes = getTaggedSocketTypes(tags).filter(
    (type) => !hasTag(tags, [`socket:${type}`], ['no', '0'])
  );
  return CONNECTORS.filter((connector) =>
    SOCKET_TYPES[connector].some((type) => presentTypes.includes(type))
  );
}

function hasUnknownSockets(tags: Tags): boolean {
  return (
    getTaggedSocketTypes(tags).length === 0 &&
    !LABEL_KEYS.some((key) => INCOMPATIBLE_NETWORK_PATTERN.test(tags[key] ?? ''))
  );
}

/** Most stations have few tags, so a station is usable unless a tag rules it out. */
export function isUsableStation(tags: Tags): boolean {
  if (isClosed(tags) || excludesTwoWheelers(tags)) return false;
  return getConnectors(tags).length > 0 || hasUnknownSockets(tags);
}

/** Returns an empty string for an unnamed station, which the app labels in its own language. */
export function getStationLabel(tags: Tags): string {
  const label = LABEL_KEYS.map((key) => tags[key]?.trim()).find(Boolean) ?? '';
  return label.slice(0, MAX_LABEL_LENGTH);
}
