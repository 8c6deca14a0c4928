import type { Translation } from '../../translation';
import type { routeWarnings as source } from '../en/routeWarnings';

export const routeWarnings: Translation<typeof source> = {};
