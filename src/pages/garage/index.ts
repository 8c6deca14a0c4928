export { GaragePage } from './ui/GaragePage';
