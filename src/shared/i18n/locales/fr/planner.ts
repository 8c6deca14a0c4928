import type { Translation } from '../../translation';
import type { planner as source } from '../en/planner';

export const planner: Translation<typeof source> = {};
