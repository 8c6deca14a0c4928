import type { Translation } from '../../translation';
import type { map as source } from '../en/map';

export const map: Translation<typeof source> = {};
