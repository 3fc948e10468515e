import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import type { Language } from '@/core/settings';
import { useServices, useSessionState } from '@/providers/ServicesProvider';
import { showToast } from '@/providers/toasts';
import { getErrorCode } from '@/services/api/errors';
import {
  CODE_LENGTH,
  extractCode,
  requestEmailCode,
  verifyEmailCode,
} from '@/services/auth/emailSignIn';
import { describeAccountError } from '@/services/auth/errorMessages';
import { playHaptic } from '@/services/device/haptics';

import { useCurrentTime } from '../useCurrentTime';

const RESEND_DELAY_SECONDS = 30;
const COUNTDOWN_INTERVAL_MS = 1000;

function useCodeRequest(): (email: string) => Promise<void> {
  const { publicClient } = useServices().sessionManager;
  const language = useTranslation().i18n.language as Language;
  return (email) => requestEmailCode(publicClient, email, language);
}

export function useEmailForm() {
  const { t } = useTranslation();
  const requestCode = useCodeRequest();
  const expiredUser = useSessionState((state) => state.expiredUser);
  // The pattern is lenient because the server decides which addresses are valid.
  const addressSchema = z.email({
    pattern: z.regexes.unicodeEmail,
    error: t('account.errors.invalidEmail'),
  });
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(
      z.object({ email: z.string().normalize('NFKC').trim().pipe(addressSchema) }),
    ),
    defaultValues: { email: expiredUser?.email ?? '' },
  });
  const { isSubmitting } = formState;

  async function sendCode({ email }: { email: string }) {
    try {
      await requestCode(email);
      router.push({ pathname: '/sign-in-code', params: { email } });
    } catch (error) {
      const fallback = getErrorCode(error) === 'invalidRequest' ? 'invalidEmail' : 'unknown';
      setError('email', { message: describeAccountError(error, fallback) });
    }
  }

  function submitEmail() {
    if (!isSubmitting) void handleSubmit(sendCode)();
  }

  return { control, isSubmitting, submitEmail, wasSessionExpired: expiredUser !== null };
}

/** Signs in as soon as the code is complete. */
export function useCodeForm(email: string) {
  const { t } = useTranslation();
  const { sessionManager } = useServices();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submitCode(submittedCode: string) {
    if (isSubmitting) return;
    if (submittedCode.length < CODE_LENGTH)
      return setErrorMessage(t('account.errors.incompleteCode'));
    setIsSubmitting(true);
    try {
      const session = await verifyEmailCode(sessionManager.publicClient, email, submittedCode);
      await sessionManager.saveSession(session);
    } catch (error) {
      playHaptic('error');
      if (getErrorCode(error) === 'invalidCode') setCode('');
      setErrorMessage(describeAccountError(error));
      setIsSubmitting(false);
    }
  }

  function changeCode(text: string) {
    const newCode = extractCode(text);
    setCode(newCode);
    setErrorMessage(undefined);
    if (newCode.length === CODE_LENGTH && newCode !== code) void submitCode(newCode);
  }

  return { code, errorMessage, isSubmitting, changeCode, submitCode: () => submitCode(code) };
}

export function useCodeResend(email: string, onResent: () => void) {
  const { t } = useTranslation();
  const requestCode = useCodeRequest();
  const [sendTime, setSendTime] = useState(Date.now);
  // Reads the clock instead of counting ticks, which stop while the user is in their mail app.
  const currentTime = useCurrentTime(COUNTDOWN_INTERVAL_MS).getTime();
  const [isResending, setIsResending] = useState(false);

  async function resendCode() {
    setIsResending(true);
    try {
      await requestCode(email);
      setSendTime(Date.now());
      showToast({ message: t('account.code.resent') });
      onResent();
    } catch (error) {
      showToast({ tone: 'error', message: describeAccountError(error) });
    }
    setIsResending(false);
  }

  const elapsedSeconds = Math.max(0, Math.round((currentTime - sendTime) / 1000));
  const remainingSeconds = Math.max(0, RESEND_DELAY_SECONDS - elapsedSeconds);
  return { remainingSeconds, isResending, resendCode };
}
