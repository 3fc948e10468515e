import { openBrowserAsync } from 'expo-web-browser';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/providers/toasts';

import { RowGroup } from '../components/Card';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { Section } from '../components/Section';
import { Text } from '../components/Text';

const CREDITS = [
  {
    subject: 'colours',
    repository: 'maxcleme/beadcolors',
    notice: 'Copyright (c) 2020 maxcleme. MIT License.',
  },
  {
    subject: 'colourValues',
    repository: 'HansBug/pindou-color-data',
    notice: 'Copyright (c) 2026 HansBug. MIT License.',
  },
  {
    subject: 'kits',
    repository: 'harveyxiacn/Image2PinDouDesign',
    notice: 'Copyright (c) 2026 Image2PinDouDesign Contributors. MIT License.',
  },
  {
    subject: 'typeface',
    repository: 'googlefonts/atkinson-hyperlegible-next',
    notice:
      'Copyright 2020-2024 The Atkinson Hyperlegible Next Project Authors. SIL Open Font License 1.1.',
  },
  {
    subject: 'icons',
    repository: 'lucide-icons/lucide',
    notice:
      'Copyright (c) 2026 Lucide Icons and Contributors. ISC License. Copyright (c) 2013-present Cole Bemis. MIT License.',
  },
] as const;

export function CreditsSection() {
  const { t } = useTranslation();
  const openRepository = (repository: string) =>
    openBrowserAsync(`https://github.com/${repository}`).catch(() =>
      showToast({ tone: 'error', message: t('account.errors.unknown') }),
    );
  return (
    <Section title={t('settings.about.credits')}>
      <RowGroup>
        {CREDITS.map(({ subject, repository, notice }) => (
          <ListRow
            key={subject}
            role="link"
            title={t(`settings.credits.${subject}`)}
            subtitle={<Text variant="caption">{`${repository}\n${notice}`}</Text>}
            trailing={<Icon icon={ExternalLink} size={18} color="textSecondary" />}
            onPress={() => openRepository(repository)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
