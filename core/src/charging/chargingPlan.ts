import { difference } from 'es-toolkit/array/difference';

import { getMinimumArrivalPct } from '../battery/routeStatus';
import type { ParsedPlanRequest } from '../planning/planRequest';
import { type Charger, type Connector, CONNECTORS } from '../schemas/charger';
import type { Leg, RouteOption } from '../schemas/routeOption';
import type { Candidate } from './candidates';
import type { PredictedLeg } from './prediction';
import { selectStops, type StopSelection } from './stopSelection';

export interface ChargingPlan extends Pick<RouteOption, 'chargingStatus' | 'nearbyConnectors'> {
  predictedLegs: PredictedLeg[];
}

function isConfirmed(charger: Charger, connectors: readonly Connector[]): boolean {
  return charger.connectors.some((connector) => connectors.includes(connector));
}

function isUsable(charger: Charger, connectors: readonly Connector[]): boolean {
  return charger.connectors.length === 0 || isConfirmed(charger, connectors);
}

function isImprovement(selection: StopSelection, baseline: StopSelection): boolean {
  return (
    getMinimumArrivalPct(selection.predictedLegs) > getMinimumArrivalPct(baseline.predictedLegs)
  );
}

/** Selects among confirmed chargers first, and adds those with unknown connectors if that fails. */
export function createChargingPlan(
  directLegs: readonly Leg[],
  candidates: readonly Candidate[],
  request: ParsedPlanRequest
): ChargingPlan {
  const { connectors } = request.vehicle;

  function selectStopsAmong(predicate: (charger: Charger) => boolean): StopSelection {
    const matchingCandidates = candidates.filter((candidate) => predicate(candidate.charger));
    return selectStops(directLegs, matchingCandidates, request);
  }

  function keepsReserve({ predictedLegs }: StopSelection): boolean {
    return getMinimumArrivalPct(predictedLegs) >= request.reservePct;
  }

  const confirmedSelection = selectStopsAmong((charger) => isConfirmed(charger, connectors));
  if (keepsReserve(confirmedSelection)) return { ...confirmedSelection, nearbyConnectors: [] };

  const usableSelection = selectStopsAmong((charger) => isUsable(charger, connectors));
  const selection = isImprovement(usableSelection, confirmedSelection)
    ? usableSelection
    : confirmedSelection;
  if (keepsReserve(selection) || selection.chargingStatus === 'stopLimitExceeded') {
    return { ...selection, nearbyConnectors: [] };
  }

  const nearbyConnectors = difference(CONNECTORS, connectors).filter((connector) => {
    const withAdapter = [...connectors, connector];
    const adapterSelection = selectStopsAmong((charger) => isUsable(charger, withAdapter));
    return isImprovement(adapterSelection, selection);
  });
  const chargingStatus =
    nearbyConnectors.length > 0 ? 'connectorMismatch' : selection.chargingStatus;
  return { ...selection, chargingStatus, nearbyConnectors };
}
