export { findPrimaryBreach } from './model/primaryBreach';
export { BreachBanner } from './ui/BreachBanner';
export { ReplanBanner } from './ui/ReplanBanner';
export { RouteWarnings } from './ui/RouteWarnings';
