export const vehicleEditor = {} as const;
