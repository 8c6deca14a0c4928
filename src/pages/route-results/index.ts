export const RouteResultsPage = (): null => null;
