export { useReplan } from './model/useReplan';
export { RouteWarnings } from './ui/RouteWarnings';
