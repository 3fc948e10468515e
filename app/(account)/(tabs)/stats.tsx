import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isWithinLimit } from '@/core/entitlement';
import { STATS_PERIODS, type StatsPeriod } from '@/core/stats';
import { selectStats } from '@/db/selectors/stats';
import { useTier } from '@/hooks/billing/useEntitlement';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useTables } from '@/hooks/useDatabase';
import { useFormatters } from '@/hooks/useFormatters';
import { GUTTER, spacing } from '@/theme/tokens';
import { TabHeader } from '@/ui/components/Header';
import { LockedState } from '@/ui/components/LockedState';
import { Screen } from '@/ui/components/Screen';
import { ScrollBody } from '@/ui/components/ScreenBody';
import { SegmentedControl } from '@/ui/components/SegmentedControl';
import { StatsIllustration } from '@/ui/stats/StatsIllustration';
import { StatsReport } from '@/ui/stats/StatsReport';

/** Follows a running timer and the change of day. */
const REFRESH_INTERVAL_MS = 60_000;

export default function StatsScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [selectedPeriod, setSelectedPeriod] = useState<StatsPeriod>(30);
  // The control responds first, and the report follows in a later render.
  const period = useDeferredValue(selectedPeriod);
  const isUnlocked = isWithinLimit(useTier(), 'statsDays', period);
  const now = useCurrentTime(REFRESH_INTERVAL_MS);
  const stats = useTables((tables) => selectStats(tables, period, now));
  const dateRange = t('stats.dateRange', {
    first: formatDate(stats.firstDay),
    last: formatDate(stats.lastDay),
  });

  return (
    <Screen isTab header={<TabHeader title={t('common.tabs.stats')} subtitle={dateRange} />}>
      <View style={styles.periods}>
        <SegmentedControl
          label={t('stats.periodLabel')}
          options={STATS_PERIODS.map((value) => ({ value, label: t(`stats.periods.${value}`) }))}
          value={selectedPeriod}
          onChange={setSelectedPeriod}
        />
      </View>
      {isUnlocked ? (
        <StatsReport key={period} stats={stats} />
      ) : (
        <ScrollBody>
          <LockedState
            limitName="statsDays"
            amount={period}
            title={t('stats.locked.title')}
            message={t('stats.locked.message')}
            illustration={<StatsIllustration />}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  periods: { paddingHorizontal: GUTTER, paddingBottom: spacing.md },
});
