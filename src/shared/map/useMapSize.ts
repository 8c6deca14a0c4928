import { Dimensions } from 'react-native';

import { useLayoutSize } from '../lib';

/** Every map fills the screen, so it has the window's size until its first layout. */
export function useMapSize(): ReturnType<typeof useLayoutSize> {
  return useLayoutSize(Dimensions.get('window'));
}
