import type { Translation } from '../../translation';
import type { account as source } from '../en/account';

export const account: Translation<typeof source> = {};
