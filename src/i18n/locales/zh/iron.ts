import type { Translation } from '../../translation';
import type * as en from '../en';

export const iron: Translation<typeof en.iron> = {};
