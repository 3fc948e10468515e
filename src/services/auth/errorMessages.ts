import type { Language } from '@/core/settings';
import { i18n } from '@/i18n';
import { getFormatters } from '@/i18n/formatters';

import { getErrorCode, getResponseStatus, getRetryAfterMs, isNetworkError } from '../api/errors';

const MINUTE_MS = 60_000;

/** Returns what to tell the user about a failed request to an account route. */
export function describeAccountError(
  error: unknown,
  fallback: 'unknown' | 'invalidEmail' | 'appleFailed' = 'unknown',
): string {
  if (isNetworkError(error)) return i18n.t('account.errors.offline');
  if (getResponseStatus(error) === 429) {
    const minutes = Math.max(1, Math.ceil(getRetryAfterMs(error) / MINUTE_MS));
    const duration = getFormatters(i18n.language as Language).formatDuration(minutes * 60);
    return i18n.t('account.errors.rateLimited', { duration });
  }
  const code = getErrorCode(error);
  switch (code) {
    case 'invalidCode':
    case 'codeExpired':
    case 'tooManyAttempts':
    case 'mailUnavailable':
      return i18n.t(`account.errors.${code}`);
    default:
      return i18n.t(`account.errors.${fallback}`);
  }
}
