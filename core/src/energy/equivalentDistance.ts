import type { RouteSection } from '../api/planning';
import {
  findFractionalIndex,
  getFraction,
  interpolate,
  interpolateItems,
} from '../math/interpolation';
import { getPrefixSums } from '../math/prefixSums';
import { type Vehicle, VEHICLE_RANGES } from '../schemas/vehicle';

export const MAX_BASE_CONSUMPTION_SPEED_KMH = 70;
export const HIGHWAY_SPEED_KMH = 110;

type ConsumptionFigures = Pick<
  Vehicle,
  'consumptionWhKm' | 'highwayConsumptionWhKm' | 'topSpeedKmh'
>;

function getSectionConsumptionWhKm(vehicle: ConsumptionFigures, section: RouteSection): number {
  if (section.isFerry) return 0;
  const { consumptionWhKm, highwayConsumptionWhKm, topSpeedKmh } = vehicle;
  const speedKmh = Math.min((section.distanceM / section.durationS) * 3.6, topSpeedKmh);
  if (highwayConsumptionWhKm === null || speedKmh <= MAX_BASE_CONSUMPTION_SPEED_KMH) {
    return consumptionWhKm;
  }
  const fraction = getFraction(MAX_BASE_CONSUMPTION_SPEED_KMH, HIGHWAY_SPEED_KMH, speedKmh);
  // A highway figure below consumptionWhKm would otherwise extrapolate to a negative value.
  return Math.max(
    interpolate(consumptionWhKm, highwayConsumptionWhKm, fraction),
    VEHICLE_RANGES.highwayConsumptionWhKm.min
  );
}

/**
 * Returns a function that converts a distance along a leg to the distance that uses the same flat
 * energy at `vehicle.consumptionWhKm`. Fast roads lengthen it and ferries shorten it.
 */
export function createEquivalentDistance(
  vehicle: ConsumptionFigures,
  legSections: readonly RouteSection[]
): (distanceM: number) => number {
  const sections = legSections.filter((section) => section.distanceM > 0);
  const boundariesM = getPrefixSums(sections.map((section) => section.distanceM));
  const adjustmentsM = getPrefixSums(
    sections.map((section) => {
      const ratio = getSectionConsumptionWhKm(vehicle, section) / vehicle.consumptionWhKm;
      return (ratio - 1) * section.distanceM;
    })
  );

  return (distanceM) => {
    const index = findFractionalIndex(boundariesM, distanceM);
    const adjustmentM = interpolateItems(adjustmentsM, index, (valueM) => valueM);
    // On a ferry, floating-point error can make the sum slightly negative.
    return Math.max(0, distanceM + adjustmentM);
  };
}
