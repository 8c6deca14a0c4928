import { getDraft, getResults, updateDraft } from './draftStore';
import { applyBatteryLevels, applyChargeTargets } from './recalculation';
import type { TripDraft } from './tripDraft';
import type { TripResults } from './tripResults';

function updateAndRecalculate(
  patch: Partial<TripDraft>,
  recalculateResults: (results: TripResults, draft: TripDraft) => TripResults
): void {
  const results = getResults();
  updateDraft(patch, results && recalculateResults(results, { ...getDraft(), ...patch }));
}

export function setStartChargePct(startChargePct: number): void {
  updateAndRecalculate({ startChargePct }, applyBatteryLevels);
}

export function setReservePct(reservePct: number): void {
  updateAndRecalculate({ reservePct, usesDefaults: false }, applyBatteryLevels);
}

function setStopTarget(id: string, chargeTargetPct: number | null): void {
  const stops = getDraft().stops.map((stop) =>
    stop.id === id ? { ...stop, chargeTargetPct } : stop
  );
  updateAndRecalculate({ stops }, applyChargeTargets);
}

function setChargingStopTarget(id: string, chargeTargetPct: number | null): void {
  const routeIndex = getResults()?.selectedRouteIndex;
  if (routeIndex === undefined) return;
  const otherTargets = getDraft().chargingStopTargets.filter(
    (target) => target.id !== id || target.routeIndex !== routeIndex
  );
  const chargingStopTargets = [...otherTargets, { id, routeIndex, chargeTargetPct }];
  updateAndRecalculate({ chargingStopTargets }, applyChargeTargets);
}

/** `waypointId` names one of the rider's stops, or a charging stop of the selected route. */
export function setChargeTarget(waypointId: string, chargeTargetPct: number | null): void {
  const isRiderStop = getDraft().stops.some((stop) => stop.id === waypointId);
  if (isRiderStop) setStopTarget(waypointId, chargeTargetPct);
  else setChargingStopTarget(waypointId, chargeTargetPct);
}
