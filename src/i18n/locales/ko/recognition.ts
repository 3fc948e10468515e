import type { Translation } from '../../translation';
import type * as en from '../en';

export const recognition: Translation<typeof en.recognition> = {};
