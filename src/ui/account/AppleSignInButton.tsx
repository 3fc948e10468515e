import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useServices } from '@/providers/ServicesProvider';
import { showToast } from '@/providers/toasts';
import { signInWithApple } from '@/services/auth/appleSignIn';
import { describeAccountError } from '@/services/auth/errorMessages';

import { Button } from '../components/Button';

/** Only Apple's system fonts have its logo, at this private-use code point. */
const LOGO_PREFIX = Platform.OS === 'ios' ? '\uF8FF ' : '';

/** Renders nothing in a build without `extra.appleClientId`. */
export function AppleSignInButton() {
  const { t } = useTranslation();
  const { sessionManager } = useServices();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const clientId: unknown = Constants.expoConfig?.extra?.appleClientId;
  if (typeof clientId !== 'string' || clientId === '') return null;

  const signIn = async () => {
    setIsSigningIn(true);
    try {
      const session = await signInWithApple(sessionManager.publicClient, clientId);
      if (session) await sessionManager.saveSession(session);
    } catch (error) {
      showToast({ tone: 'error', message: describeAccountError(error, 'appleFailed') });
    }
    setIsSigningIn(false);
  };

  return (
    <Button
      variant="secondary"
      label={LOGO_PREFIX + t('account.appleSignIn')}
      aria-label={t('account.appleSignIn')}
      isLoading={isSigningIn}
      onPress={signIn}
    />
  );
}
