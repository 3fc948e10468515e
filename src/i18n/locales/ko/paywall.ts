import type { Translation } from '../../translation';
import type * as en from '../en';

export const paywall: Translation<typeof en.paywall> = {};
