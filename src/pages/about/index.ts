export const DataSourcesPage = (): null => null;
export const EstimateGuidePage = (): null => null;
