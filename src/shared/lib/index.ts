export { useBottomInset } from './useBottomInset';
export { useLayoutHeight } from './useLayoutHeight';
