import type { Translation } from '../../translation';
import type { placeSearch as source } from '../en/placeSearch';

export const placeSearch: Translation<typeof source> = {};
