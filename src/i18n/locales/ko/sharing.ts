import type { Translation } from '../../translation';
import type * as en from '../en';

export const sharing: Translation<typeof en.sharing> = {};
