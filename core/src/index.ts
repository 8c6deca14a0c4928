export * from './api/apiError';
export * from './api/geocoding';
export * from './api/planning';
export * from './api/requestOptions';
export * from './api/sync';
export * from './schemas/charger';
export * from './schemas/place';
export * from './schemas/preferences';
export * from './schemas/range';
export * from './schemas/record';
export * from './schemas/routeOption';
export * from './schemas/tripPlan';
export * from './schemas/vehicle';
export * from './schemas/waypoint';

export { type CurvePoint, getBatteryCurve, interpolateCurve } from './battery/batteryCurve';
export {
  type BatterySegment,
  findThresholdDistanceM,
  getBatterySegments,
} from './battery/batterySegments';
export { findMinimumChargeTargetPct, findMinimumStartChargePct } from './battery/minimumCharge';
export { applyChargeTarget, recalculateRoute } from './battery/recalculation';
export { type Breach, findFirstBreach, getBatteryStatus } from './battery/routeStatus';
export {
  type BatterySettings,
  DEFAULT_CHARGE_TARGET_PCT,
  getDeparturePct,
  getDwellS,
} from './battery/stateOfCharge';
export {
  calibrateVehicle,
  type CalibrationResult,
  getLoggableLegCount,
  MIN_CALIBRATION_USAGE_PCT,
} from './energy/calibration';
export { HIGHWAY_SPEED_KMH, MAX_BASE_CONSUMPTION_SPEED_KMH } from './energy/equivalentDistance';
export {
  estimateLegEnergyWh,
  MAX_TEMP_FACTOR,
  MAX_WIND_FACTOR,
  MIN_WIND_FACTOR,
  REFERENCE_TEMP_C,
} from './energy/legEnergy';
export { getTypicalRangeM } from './energy/typicalRange';
export { getDistanceM } from './geometry/distance';
export { decodePolyline, encodePolyline } from './geometry/polyline';
export { createRoutePath, type RoutePath } from './geometry/routePath';
export { simplifyPath } from './geometry/simplifyPath';
export type { PlanRequest } from './planning/planRequest';
export { type PlanStep, planTrip } from './planning/planTrip';
export { findRepeatedWaypointIndex } from './planning/repeatedWaypoint';
export { selectBestRouteIndex } from './route/bestRoute';
export { createGpx, createGpxFileName } from './route/gpx';
export { type RouteSummary, summarizeRoute } from './route/routeSummary';
export { getSchedule, type ScheduleEntry } from './route/schedule';
