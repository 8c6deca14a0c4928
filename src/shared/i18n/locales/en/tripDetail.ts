export const tripDetail = {} as const;
