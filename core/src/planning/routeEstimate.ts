import { sumBy } from 'es-toolkit/math/sumBy';

import { getRouteStatus } from '../battery/routeStatus';
import { simulateLegs } from '../battery/stateOfCharge';
import type { RouteWeather } from '../conditions/weatherSamples';
import { getItem } from '../math/getItem';
import type { Leg, RouteOption } from '../schemas/routeOption';
import type { Waypoint } from '../schemas/waypoint';
import { createBatteryProfile } from './batteryProfile';
import type { DecodedRoute } from './decodedRoute';
import { createLegModel, type LegModel } from './legModel';
import type { ParsedPlanRequest } from './planRequest';

export interface RouteEstimate {
  /** `index` is 0 until `planTrip` numbers the options that it returns. */
  option: RouteOption;
  legModels: LegModel[];
}

function estimateLeg(
  model: LegModel,
  from: Waypoint,
  to: Waypoint
): Omit<Leg, 'arrivalPct' | 'dwellS'> {
  const { climbM, descentM, energyWh } = model.estimateUpTo(model.distanceM);
  return {
    fromId: from.id,
    toId: to.id,
    distanceM: model.distanceM,
    durationS: model.durationS,
    climbM,
    descentM,
    ...model.weather,
    energyWh,
    chargeTargetPct: to.chargeTargetPct,
  };
}

/** Estimates a route whose legs all have elevation. Makes no request. */
export function estimateRoute(
  route: DecodedRoute,
  weather: RouteWeather,
  { vehicle, startChargePct, reservePct }: ParsedPlanRequest
): RouteEstimate {
  const { polyline, waypoints } = route;
  const legModels = route.legs.map((leg, index) =>
    createLegModel(vehicle, leg, getItem(weather, index))
  );
  const legEstimates = legModels.map((model, index) =>
    estimateLeg(model, getItem(waypoints, index), getItem(waypoints, index + 1))
  );
  const legs = simulateLegs(legEstimates, vehicle, startChargePct);
  const status = getRouteStatus(legs, reservePct);

  const option: RouteOption = {
    index: 0,
    polyline,
    distanceM: sumBy(legs, (leg) => leg.distanceM),
    durationS: sumBy(legs, (leg) => leg.durationS),
    legs,
    status,
    plannedStatus: status,
    waypoints,
    batteryProfile: createBatteryProfile(legModels),
    chargingStatus: 'notNeeded',
    nearbyConnectors: [],
  };
  return { option, legModels };
}
