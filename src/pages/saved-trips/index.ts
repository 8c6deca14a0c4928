export { SavedTripsPage } from './ui/SavedTripsPage';
