export { useCachedResults } from './model/cachedResults';
export { setChargeTarget, setReservePct, setStartChargePct } from './model/draftBattery';
export {
  applyDraftDefaults,
  excludeCharger,
  expireDraftValues,
  setAutoCharge,
  setAvoidMotorways,
  setDepartureAt,
  setExcludedChargerIds,
  startNewTrip,
} from './model/draftOptions';
export { selectRoute, setPlannedRoutes } from './model/draftResults';
export {
  flushDraft,
  getDraft,
  getResults,
  subscribeToDraftReplacement,
  useDraft,
  useDraftField,
  useResults,
} from './model/draftStore';
export { openTripAsDraft, saveDraftAsTrip, updateDraftTrip, useDraftTrip } from './model/draftTrip';
export {
  addStop,
  moveStop,
  removeStop,
  replaceStop,
  setOrigin,
  type WaypointError,
} from './model/draftWaypoints';
export { isRequestOutdated } from './model/inputComparison';
export { loadTrips } from './model/loadTrips';
export { mergeRecentMatches } from './model/placeLists';
export { applyBatteryLevels } from './model/recalculation';
export { addRecentPlace, clearRecentPlaces, useRecentPlaces } from './model/recentPlaces';
export {
  deleteTrip,
  getTrip,
  renameTrip,
  tripCollection,
  useTrip,
  useTrips,
} from './model/savedTrips';
export {
  type DraftDefaults,
  getDraftInputs,
  getDraftWaypoints,
  type TripDraft,
} from './model/tripDraft';
export { getSelectedRoute, type TripRequest, type TripResults } from './model/tripResults';
export { hasUnsavedStops } from './model/unsavedStops';
