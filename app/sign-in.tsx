import { useTranslation } from 'react-i18next';

import { useEmailForm } from '@/hooks/account/useSignIn';
import { useAppLanguage } from '@/hooks/useAppLanguage';
import { useServices } from '@/providers/ServicesProvider';
import { AppleSignInButton } from '@/ui/account/AppleSignInButton';
import { WelcomeLayout } from '@/ui/account/WelcomeLayout';
import { Banner } from '@/ui/components/Banner';
import { Button } from '@/ui/components/Button';
import { FormField } from '@/ui/components/FormField';
import { Screen } from '@/ui/components/Screen';

export default function SignInScreen() {
  const { t } = useTranslation();
  const { SignInFooter } = useServices();
  const { control, isSubmitting, submitEmail, wasSessionExpired } = useEmailForm();
  useAppLanguage(null);

  const footer = (
    <>
      <Button label={t('account.sendCode')} isLoading={isSubmitting} onPress={submitEmail} />
      <AppleSignInButton />
    </>
  );

  return (
    <Screen footer={footer}>
      <WelcomeLayout title="Pegwise" message={t('account.tagline')}>
        {wasSessionExpired && <Banner tone="warning" message={t('account.sessionExpired')} />}
        <FormField
          control={control}
          name="email"
          label={t('account.emailLabel')}
          hint={t('account.emailHint')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={submitEmail}
        />
        {SignInFooter && <SignInFooter />}
      </WelcomeLayout>
    </Screen>
  );
}
