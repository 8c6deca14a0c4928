export { DISPLAY_UNITS, type DisplayUnit } from './displayUnits';
export { type Formatter, getFormatter } from './formatter';
export { parseDecimal } from './parseDecimal';
export type { Quantity } from './quantityFormatter';
