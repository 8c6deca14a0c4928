import type { Translation } from '../../translation';
import type { planning as source } from '../en/planning';

export const planning: Translation<typeof source> = {};
