import { estimateLegEnergyWh } from '../energy/legEnergy';
import { createPlaceIndex } from '../geometry/placeIndex';
import { getItem } from '../math/getItem';
import { getPrefixSums } from '../math/prefixSums';
import type { LegModel } from '../planning/legModel';
import type { ParsedPlanRequest } from '../planning/planRequest';
import type { Charger } from '../schemas/charger';
import { CHARGER_SEARCH_RADIUS_M } from './routeChargers';

/** The road from the route to a charger, as a multiple of the straight-line offset. */
const DETOUR_FACTOR = 2;

/** A charger beside one leg. A charger beside several legs is a candidate on each. */
export interface Candidate {
  charger: Charger;
  legIndex: number;
  /** The distance from the origin to the point where the detour leaves the route. */
  routeDistanceM: number;
  /** The energy from the start of the leg to that point. */
  legEnergyWh: number;
  /** One way, like `detourEnergyWh`. */
  detourM: number;
  detourEnergyWh: number;
}

export function locateCandidates(
  chargers: readonly Charger[],
  legs: readonly LegModel[],
  vehicle: ParsedPlanRequest['vehicle']
): Candidate[] {
  const legStartsM = getPrefixSums(legs.map((leg) => leg.distanceM));
  const chargerIndex = createPlaceIndex(chargers);

  return legs.flatMap((leg, legIndex) =>
    chargerIndex
      .findNearPath(leg.path, CHARGER_SEARCH_RADIUS_M)
      .map(({ place, distanceM, offsetM }) => ({
        charger: place,
        legIndex,
        routeDistanceM: getItem(legStartsM, legIndex) + distanceM,
        legEnergyWh: leg.estimateUpTo(distanceM).energyWh,
        detourM: DETOUR_FACTOR * offsetM,
        detourEnergyWh: estimateLegEnergyWh(vehicle, {
          distanceM: DETOUR_FACTOR * offsetM,
          climbM: 0,
          descentM: 0,
          tempC: leg.weather.tempC,
          headwindKmh: 0,
        }),
      }))
  );
}
