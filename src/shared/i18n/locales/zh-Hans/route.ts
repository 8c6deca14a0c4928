import type { Translation } from '../../translation';
import type { route as source } from '../en/route';

export const route: Translation<typeof source> = {};
