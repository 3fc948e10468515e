import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';

import { HStack, VStack } from '../components/Stack';
import { Text } from '../components/Text';

const COUNT_NAMES = ['projects', 'stockChanges', 'images'] as const;

/** How much an export holds. */
export function DataSummary(counts: Record<(typeof COUNT_NAMES)[number], number>) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <HStack gap="xl" align="flex-start" wrap>
      {COUNT_NAMES.map((name) => (
        <VStack key={name} accessible>
          <Text variant="subtitle">{formatNumber(counts[name])}</Text>
          <Text variant="caption">{t(`sharing.counts.${name}`)}</Text>
        </VStack>
      ))}
    </HStack>
  );
}
