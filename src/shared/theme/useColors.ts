import { useColorScheme } from 'react-native';

import palettes from './colors.json';

export type Colors = typeof palettes.light;
export type ColorName = keyof Colors;

/** Returns the palette of the system's colour scheme, for props that take no `className`. */
export function useColors(): Colors {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}
