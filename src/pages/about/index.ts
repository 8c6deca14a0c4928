export { DataSourcesPage } from './ui/DataSourcesPage';
export { EstimateGuidePage } from './ui/EstimateGuidePage';
