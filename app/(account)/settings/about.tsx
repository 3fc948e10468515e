import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { BeadButterfly } from '@/ui/account/BeadButterfly';
import { Card } from '@/ui/components/Card';
import { Header } from '@/ui/components/Header';
import { Screen } from '@/ui/components/Screen';
import { ScrollBody } from '@/ui/components/ScreenBody';
import { Section } from '@/ui/components/Section';
import { VStack } from '@/ui/components/Stack';
import { Text } from '@/ui/components/Text';
import { CreditsSection } from '@/ui/settings/CreditsSection';

const PRIVACY_TOPICS = ['stored', 'images', 'tracking', 'control'] as const;

export default function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('settings.about.title')} />}>
      <ScrollBody>
        <BeadButterfly maxWidth={240} />
        <VStack align="center">
          <Text variant="subtitle">Pegwise</Text>
          <Text variant="secondary">
            {t('settings.about.version', { version: Constants.expoConfig?.version })}
          </Text>
        </VStack>
        <Section title={t('settings.about.privacy')}>
          <Card>
            {PRIVACY_TOPICS.map((topic) => (
              <VStack key={topic} gap="xs">
                <Text variant="label">{t(`settings.privacy.${topic}.title`)}</Text>
                <Text variant="secondary">{t(`settings.privacy.${topic}.text`)}</Text>
              </VStack>
            ))}
          </Card>
        </Section>
        <CreditsSection />
        <Text variant="caption">{t('settings.about.brandNotice')}</Text>
      </ScrollBody>
    </Screen>
  );
}
