import type { Language } from '@/core/settings';

import type { ApiClient } from '../api/client';
import type { Session } from './sessionManager';

export async function requestEmailCode(
  client: ApiClient,
  email: string,
  language: Language,
): Promise<void> {
  await client.post('/auth/email/request', { email, language });
}

export async function verifyEmailCode(
  client: ApiClient,
  email: string,
  code: string,
): Promise<Session> {
  return (await client.post<Session>('/auth/email/verify', { email, code })).data;
}
