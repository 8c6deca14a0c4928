export { useBottomInset } from './useBottomInset';
export { useLayoutHeight } from './useLayoutHeight';
export { useLayoutSize } from './useLayoutSize';
export { createUnnamedPlace, fetchPlaceAt } from './placeLookup';
export { useHasLargeText } from './useHasLargeText';
