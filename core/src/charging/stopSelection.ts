import { getMinimumArrivalPct } from '../battery/routeStatus';
import type { BatterySettings } from '../battery/stateOfCharge';
import { getLastItem } from '../math/getItem';
import type { Leg } from '../schemas/routeOption';
import { MAX_CHARGING_STOP_COUNT } from '../schemas/tripPlan';
import type { Candidate } from './candidates';
import { findNextStop } from './nextStop';
import { type PredictedLeg, predictLegs } from './prediction';
import { SITE_RADIUS_M } from './routeChargers';

export interface StopSelection {
  chargingStatus: 'added' | 'notFound' | 'stopLimitExceeded';
  /** One for each leg of the route through the selected stops. */
  predictedLegs: PredictedLeg[];
}

/** A breach on the way to a charging stop does not count, because that charger was found. */
function isChargerMissing(legs: readonly PredictedLeg[], reservePct: number): boolean {
  const legsToRiderTargets = legs.filter((leg) => !leg.stop && leg.chargeTargetPct !== null);
  return getMinimumArrivalPct([...legsToRiderTargets, getLastItem(legs)]) < reservePct;
}

/** Selects stops greedily, each as far along as possible. */
export function selectStops(
  directLegs: readonly Leg[],
  candidates: readonly Candidate[],
  settings: BatterySettings
): StopSelection {
  const stops: Candidate[] = [];
  let nextStop = findNextStop(directLegs, stops, candidates, settings);
  while (nextStop && stops.length < MAX_CHARGING_STOP_COUNT) {
    stops.push(nextStop);
    const siteEndM = nextStop.routeDistanceM + SITE_RADIUS_M;
    const candidatesAhead = candidates.filter((candidate) => candidate.routeDistanceM > siteEndM);
    nextStop = findNextStop(directLegs, stops, candidatesAhead, settings);
  }

  const predictedLegs = predictLegs(directLegs, stops, settings);
  if (nextStop) return { chargingStatus: 'stopLimitExceeded', predictedLegs };
  const chargingStatus = isChargerMissing(predictedLegs, settings.reservePct)
    ? 'notFound'
    : 'added';
  return { chargingStatus, predictedLegs };
}
