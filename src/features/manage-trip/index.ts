export { getTripOutline, suggestTripName } from './model/tripName';
export { DeleteTripDialog } from './ui/DeleteTripDialog';
export { RenameTripDialog } from './ui/RenameTripDialog';
export { SaveTripDialog } from './ui/SaveTripDialog';
