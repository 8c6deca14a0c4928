export const SavedTripsPage = (): null => null;
