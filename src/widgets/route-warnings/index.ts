export { findPrimaryBreach } from './model/primaryBreach';
export { BreachBanner } from './ui/BreachBanner';
export { RouteWarnings } from './ui/RouteWarnings';
