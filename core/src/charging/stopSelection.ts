import { getMinimumArrivalPct } from '../battery/routeStatus';
import type { BatterySettings } from '../battery/stateOfCharge';
import type { Leg } from '../schemas/routeOption';
import { MAX_CHARGING_STOP_COUNT } from '../schemas/tripPlan';
import type { Candidate } from './candidates';
import { findNextStop } from './nextStop';
import { type PredictedLeg, predictLegs, predictWaypointLegs } from './prediction';
import { SITE_RADIUS_M } from './routeChargers';

export interface StopSelection {
  chargingStatus: 'added' | 'notFound' | 'stopLimitExceeded';
  /** One for each leg of the route through the selected stops. */
  predictedLegs: PredictedLeg[];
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
  const waypointLegs = predictWaypointLegs(directLegs, stops, settings);
  const hasBreach = getMinimumArrivalPct(waypointLegs) < settings.reservePct;
  return { chargingStatus: hasBreach ? 'notFound' : 'added', predictedLegs };
}
