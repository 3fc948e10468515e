import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCodeForm, useCodeResend } from '@/hooks/account/useSignIn';
import { spacing } from '@/theme/tokens';
import { fontFamilies } from '@/theme/typography';
import { Button } from '@/ui/components/Button';
import { Header } from '@/ui/components/Header';
import { Screen } from '@/ui/components/Screen';
import { ScrollBody } from '@/ui/components/ScreenBody';
import { Text } from '@/ui/components/Text';
import { TextField } from '@/ui/components/TextField';

export default function SignInCodeScreen() {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { code, errorMessage, isSubmitting, changeCode, submitCode } = useCodeForm(email);
  const { remainingSeconds, isResending, resendCode } = useCodeResend(email, () => changeCode(''));
  if (email === '') return <Redirect href="/sign-in" />;

  return (
    <Screen
      header={<Header />}
      footer={
        <Button label={t('account.code.submit')} isLoading={isSubmitting} onPress={submitCode} />
      }
    >
      <ScrollBody>
        <Text variant="title" role="heading">
          {t('account.code.title')}
        </Text>
        <Text color="textSecondary">{t('account.code.message', { email })}</Text>
        <TextField
          label={t('account.code.label')}
          hint={t('account.code.hint')}
          error={errorMessage}
          value={code}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          maxFontSizeMultiplier={1.4}
          style={styles.code}
          onChangeText={changeCode}
          onSubmitEditing={submitCode}
        />
        {remainingSeconds > 0 ? (
          <Text color="textSecondary" align="center" style={styles.countdown}>
            {t('account.code.resendIn', { seconds: remainingSeconds })}
          </Text>
        ) : (
          <Button
            variant="secondary"
            label={t('account.code.resend')}
            isLoading={isResending}
            onPress={resendCode}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.md },
  code: {
    minHeight: 64,
    fontFamily: fontFamilies.bold,
    fontSize: 32,
    letterSpacing: 12,
    textAlign: 'center',
  },
});
