import type { Translation } from '../../translation';
import type { logRide as source } from '../en/logRide';

export const logRide: Translation<typeof source> = {};
