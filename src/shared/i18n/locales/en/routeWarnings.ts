export const routeWarnings = {} as const;
