import type { Translation } from '../../translation';
import type * as en from '../en';

export const viewer: Translation<typeof en.viewer> = {};
