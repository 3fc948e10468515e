import { isSameDay } from 'date-fns/isSameDay';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConsumptionBucket, Stats } from '@/core/stats';
import { useFormatters } from '@/hooks/useFormatters';
import { playHaptic } from '@/services/device/haptics';

import { Card } from '../components/Card';
import { VStack } from '../components/Stack';
import { Text } from '../components/Text';
import { LineChart } from './LineChart';

export function ConsumptionCard({ stats }: { stats: Stats }) {
  const { t } = useTranslation();
  const { formatDate, formatDayAndMonth, formatMonth, formatNumber } = useFormatters();
  const { buckets, bucketUnit } = stats;
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  // A year has 12 or 13 buckets, so a new day can remove the touched one.
  const selectedIndex =
    touchedIndex !== null && touchedIndex < buckets.length ? touchedIndex : null;

  const formatAxisLabel = bucketUnit === 'month' ? formatMonth : formatDayAndMonth;
  const points = buckets.map(({ beadCount, lastDay }) => ({
    value: beadCount,
    axisLabel: formatAxisLabel(lastDay),
  }));

  function describeBucket({ firstDay, lastDay, beadCount }: ConsumptionBucket): string {
    const dates = isSameDay(firstDay, lastDay)
      ? formatDate(firstDay)
      : t('stats.dateRange', { first: formatDate(firstDay), last: formatDate(lastDay) });
    return `${dates} · ${t('common.beadCount', { count: beadCount })}`;
  }

  const caption =
    selectedIndex === null
      ? t(`stats.chartHint.${bucketUnit}`)
      : describeBucket(buckets[selectedIndex]);

  return (
    <Card>
      <VStack>
        <Text variant="caption">{t('stats.beadsUsed')}</Text>
        <Text variant="title">{formatNumber(stats.beadCount)}</Text>
        {/* Above the chart, where the finger does not cover it. */}
        <Text variant={selectedIndex === null ? 'secondary' : 'label'}>{caption}</Text>
      </VStack>
      <LineChart
        points={points}
        selectedIndex={selectedIndex}
        label={t('stats.beadsUsed')}
        valueText={caption}
        onSelect={(index) => {
          playHaptic('selection');
          setTouchedIndex(index);
        }}
      />
    </Card>
  );
}
