import type { Translation } from '../../translation';
import type * as en from '../en';

export const projects: Translation<typeof en.projects> = {};
