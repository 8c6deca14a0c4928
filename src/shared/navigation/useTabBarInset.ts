import { useBottomInset } from '../lib';

export const TAB_BAR_HEIGHT = 60;

/** Returns the distance from the bottom of the screen to the top of the floating tab bar. */
export function useTabBarInset(): number {
  return useBottomInset() + TAB_BAR_HEIGHT;
}
