export type { PageProps, PlaceTarget, StackParamList, TabParamList } from './routes';
export { useAppNavigation } from './useAppNavigation';
export { TAB_BAR_HEIGHT, useTabBarInset } from './useTabBarInset';
