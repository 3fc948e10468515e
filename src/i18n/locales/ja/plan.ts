import type { Translation } from '../../translation';
import type * as en from '../en';

export const plan: Translation<typeof en.plan> = {};
