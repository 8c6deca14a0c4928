export const logRide = {} as const;
