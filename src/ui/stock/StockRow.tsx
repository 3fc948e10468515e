import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StockEntry } from '@/core/stockView';
import { useFormatters } from '@/hooks/useFormatters';

import { ColourRow } from '../colours/ColourRow';
import { Badge } from '../components/Badge';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { openColour } from '../navigation';

export const StockRow = memo(function StockRow({
  colour,
  count,
  favourite,
  isLow,
  wasStocked,
}: StockEntry) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <ColourRow
      testID="stock-row"
      colour={colour}
      codeSuffix={
        favourite && (
          <View role="img" aria-label={t('stock.favourite')}>
            <Icon icon={Star} size={16} isFilled />
          </View>
        )
      }
      trailing={
        <>
          {isLow && <Badge tone="warning" label={t('stock.low')} />}
          <Text variant="heading" color={wasStocked ? 'text' : 'textSecondary'}>
            {wasStocked ? formatNumber(count) : '–'}
          </Text>
        </>
      }
      onPress={() => openColour(colour.id)}
    />
  );
});
