import type { Translation } from '../../translation';
import type * as en from '../en';

export const shopping: Translation<typeof en.shopping> = {};
