import type { Translation } from '../../translation';
import type { vehicle as source } from '../en/vehicle';

export const vehicle: Translation<typeof source> = {};
