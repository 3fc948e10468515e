import type { Translation } from '../../translation';
import type * as en from '../en';

export const stats: Translation<typeof en.stats> = {};
