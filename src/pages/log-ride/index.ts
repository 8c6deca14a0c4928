export const LogRidePage = (): null => null;
