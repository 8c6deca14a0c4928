/** Returns null, which means now, for a `departureAt` that has passed. */
export function resolveDepartureAt(departureAt: string | null): string | null {
  return departureAt !== null && Date.parse(departureAt) > Date.now() ? departureAt : null;
}
