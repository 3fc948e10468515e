import type { Translation } from '../../translation';
import type * as en from '../en';

export const sync: Translation<typeof en.sync> = {};
