import type { Translation } from '../../translation';
import type * as en from '../en';

export const images: Translation<typeof en.images> = {};
