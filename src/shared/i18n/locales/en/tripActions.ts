export const tripActions = {} as const;
