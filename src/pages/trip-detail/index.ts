export const TripDetailPage = (): null => null;
