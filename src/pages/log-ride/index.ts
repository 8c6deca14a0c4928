export { LogRidePage } from './ui/LogRidePage';
