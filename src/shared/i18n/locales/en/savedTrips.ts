export const savedTrips = {} as const;
