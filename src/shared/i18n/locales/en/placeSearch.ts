export const placeSearch = {} as const;
