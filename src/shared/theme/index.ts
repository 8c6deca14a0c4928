export { shadows } from './shadows';
export { type ColorName, type Colors, useColors } from './useColors';
