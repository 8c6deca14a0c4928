export { RouteResultsPage } from './ui/RouteResultsPage';
