import type { Translation } from '../../translation';
import type { garage as source } from '../en/garage';

export const garage: Translation<typeof source> = {};
