import { isAxiosError } from 'axios';

import type { ApiSchemas } from '@/core/records';

type ErrorResponse = ApiSchemas['ErrorResponse'];
type ErrorCode = ErrorResponse['code'];

/** Returns undefined when `error` is not an HTTP response. */
export function getResponseStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Returns undefined when `error` is not a response of the API itself. */
export function getErrorCode(error: unknown): ErrorCode | undefined {
  return isAxiosError<ErrorResponse | null>(error) ? error.response?.data?.code : undefined;
}

/** True when a request got no response: the device is offline, or the request timed out. */
export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && !error.response;
}

export function getRetryAfterMs(error: unknown): number {
  const seconds = isAxiosError(error) ? Number(error.response?.headers['retry-after']) : NaN;
  return Number.isFinite(seconds) ? seconds * 1000 : 0;
}
