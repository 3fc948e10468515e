import type { Translation } from '../../translation';
import type * as en from '../en';

export const account: Translation<typeof en.account> = {};
