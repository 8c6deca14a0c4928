import type { Translation } from '../../translation';
import type { results as source } from '../en/results';

export const results: Translation<typeof source> = {};
