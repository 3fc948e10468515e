import type { Translation } from '../../translation';
import type * as en from '../en';

export const stock: Translation<typeof en.stock> = {};
