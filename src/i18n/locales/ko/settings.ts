import type { Translation } from '../../translation';
import type * as en from '../en';

export const settings: Translation<typeof en.settings> = {};
