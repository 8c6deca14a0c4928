export { useBottomInset } from './useBottomInset';
export { useHasLargeText } from './useHasLargeText';
export { useLayoutHeight } from './useLayoutHeight';
export { useLayoutSize } from './useLayoutSize';
