import { groupBy } from 'es-toolkit/array/groupBy';
import { maxBy } from 'es-toolkit/array/maxBy';

import {
  type BatterySettings,
  countLegsToNextCharge,
  DEFAULT_CHARGE_TARGET_PCT,
} from '../battery/stateOfCharge';
import { getItem } from '../math/getItem';
import type { Leg } from '../schemas/routeOption';
import type { Candidate } from './candidates';
import {
  getSkippedEnergyWh,
  predictChargerArrivalPct,
  type PredictedLeg,
  predictWaypointLegs,
} from './prediction';

function getRidingDistanceM(candidate: Candidate): number {
  return candidate.routeDistanceM + candidate.detourM;
}

function getNetProgressM(candidate: Candidate): number {
  return candidate.routeDistanceM - 2 * candidate.detourM;
}

/**
 * Equals `candidates.find(isImprovement)`. Each test simulates the whole route, so a leg is skipped
 * after one test if even the stop that leaves the most charge at its end does not help.
 */
function findImprovingCandidate(
  candidates: readonly Candidate[],
  isImprovement: (candidate: Candidate) => boolean
): Candidate | undefined {
  const improvingLegIndexes = Object.values(groupBy(candidates, (candidate) => candidate.legIndex))
    .flatMap((legCandidates) => maxBy(legCandidates, getSkippedEnergyWh) ?? [])
    .filter(isImprovement)
    .map((candidate) => candidate.legIndex);
  return candidates.find(
    (candidate) => improvingLegIndexes.includes(candidate.legIndex) && isImprovement(candidate)
  );
}

/** Returns the stop to add after `stops`, or undefined if none is needed or none helps. */
export function findNextStop(
  directLegs: readonly Leg[],
  stops: readonly Candidate[],
  candidatesAhead: readonly Candidate[],
  settings: BatterySettings
): Candidate | undefined {
  const legs = predictWaypointLegs(directLegs, stops, settings);
  const unreachableLeg = legs.find((leg) => leg.arrivalPct < 0);
  const startedLegs = unreachableLeg ? legs.slice(0, unreachableLeg.legIndex + 1) : legs;

  function predictArrivalPct(candidate: Candidate): number {
    return predictChargerArrivalPct(candidate, getItem(legs, candidate.legIndex), settings);
  }

  // A stop does not help if its detour uses what it adds, or if a later target of the rider's own
  // restores the same charge anyway.
  function raisesArrival(candidate: Candidate, { legIndex, arrivalPct }: PredictedLeg): boolean {
    const legsWithStop = predictWaypointLegs(directLegs, [...stops, candidate], settings);
    return getItem(legsWithStop, legIndex).arrivalPct > arrivalPct;
  }

  const candidates = candidatesAhead
    .filter((candidate) => candidate.legIndex < startedLegs.length)
    .filter((candidate) => predictArrivalPct(candidate) < DEFAULT_CHARGE_TARGET_PCT);

  // Ignores the reserve: the arrival need only exceed 0 % and `breachedLeg.arrivalPct`.
  function findFirstCharger(breachedLeg: PredictedLeg): Candidate | undefined {
    const reachableCandidates = candidates
      .filter((candidate) => predictArrivalPct(candidate) > Math.max(0, breachedLeg.arrivalPct))
      .sort((first, second) => getRidingDistanceM(first) - getRidingDistanceM(second));
    return findImprovingCandidate(reachableCandidates, (candidate) =>
      raisesArrival(candidate, breachedLeg)
    );
  }

  // No charger can lie before the reserve point when that point is the origin.
  if (stops.length === 0 && settings.startChargePct <= settings.reservePct) {
    const stop = findFirstCharger(getItem(legs, countLegsToNextCharge(directLegs) - 1));
    if (stop) return stop;
  }

  const rankedCandidates = candidates
    .filter((candidate) => predictArrivalPct(candidate) >= settings.reservePct)
    .sort((first, second) => getNetProgressM(second) - getNetProgressM(first));
  for (const breachedLeg of startedLegs.filter((leg) => leg.arrivalPct < settings.reservePct)) {
    const stop = findImprovingCandidate(rankedCandidates, (candidate) =>
      raisesArrival(candidate, breachedLeg)
    );
    if (stop) return stop;
  }

  return unreachableLeg && findFirstCharger(unreachableLeg);
}
