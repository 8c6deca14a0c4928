export { RouteWarnings } from './ui/RouteWarnings';
