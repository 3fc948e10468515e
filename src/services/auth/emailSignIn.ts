import type { Language } from '@/core/settings';

import type { ApiClient } from '../api/client';
import type { Session } from './sessionManager';

export const CODE_LENGTH = 6;

/** Returns the code's digits from typed or pasted text, which may be a whole line of the email. */
export function extractCode(text: string): string {
  const digitGroups: string[] = text.normalize('NFKC').match(/\d+/g) ?? [];
  const completeCode = digitGroups.find((digits) => digits.length === CODE_LENGTH);
  return completeCode ?? digitGroups.join('').slice(0, CODE_LENGTH);
}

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
