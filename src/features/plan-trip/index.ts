export { type LocationFailure, useCurrentPlace } from './model/currentPlace';
export { useIsPlanning } from './model/planningStore';
export {
  closeVehiclePrompt,
  openSavedTrip,
  useIsVehiclePromptOpen,
} from './model/savedTripOpening';
export { useAreResultsOutdated } from './model/tripRequest';
export { usePlanTrip } from './model/usePlanTrip';
export { BatterySliders } from './ui/BatterySliders';
export { LocationFailureBanner } from './ui/LocationFailureBanner';
export { PlanErrorBanner } from './ui/PlanErrorBanner';
