export const GaragePage = (): null => null;
