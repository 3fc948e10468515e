import type { Translation } from '../../translation';
import type * as en from '../en';

export const stockImport: Translation<typeof en.stockImport> = {};
