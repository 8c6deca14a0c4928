import type { Translation } from '../../translation';
import type { tripActions as source } from '../en/tripActions';

export const tripActions: Translation<typeof source> = {};
