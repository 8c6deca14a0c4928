/** Each of `places` has a label, a coordinate and any waypoint fields. The first is the origin. */
export function createWaypoints(places) {
  return places.map((place, order) => ({
    id: `waypoint-${order}`,
    order,
    kind: order === 0 ? 'origin' : 'stop',
    chargeTargetPct: null,
    ...place,
  }));
}
