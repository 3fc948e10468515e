import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getVisibleRect, type IronRoute } from '@/core/ironing';
import { spacing } from '@/theme/tokens';

import { Card } from '../components/Card';
import { ProgressBar } from '../components/ProgressBar';
import { VStack } from '../components/Stack';
import { Text } from '../components/Text';
import { CountdownRing } from './CountdownRing';
import { PatternMap, ZoneHighlight } from './PatternMap';
import type { RouteProps } from './RouteMap';

const OVERVIEW_SIZE = 100;

interface ZoneCardProps {
  route: IronRoute;
  zoneIndex: number;
  countdownStartedAtMs: number | null;
  onRestart: () => void;
}

export function ZoneCard({ route, zoneIndex, countdownStartedAtMs, onRestart }: ZoneCardProps) {
  const { t } = useTranslation();
  const { dwellSeconds } = route.zones[zoneIndex];
  return (
    <Card style={styles.card}>
      <CountdownRing
        key={`${zoneIndex}/${countdownStartedAtMs}`}
        durationSeconds={dwellSeconds}
        startedAtMs={countdownStartedAtMs}
        onPress={onRestart}
      />
      <VStack fill gap="xs">
        <Text variant="subtitle" role="heading" accessibilityLiveRegion="polite">
          {t('iron.zonePosition', { number: zoneIndex + 1, total: route.zones.length })}
        </Text>
        <Text variant="secondary">{t('iron.instruction', { seconds: dwellSeconds })}</Text>
      </VStack>
    </Card>
  );
}

/** Shows where the route map lies in a pattern that is too large for it. */
export function OverviewCard({ grid, route, zoneIndex }: RouteProps & { zoneIndex: number }) {
  const { t } = useTranslation();
  const { bounds, zones } = route;
  const fraction = zoneIndex / zones.length;
  const progressText = t('iron.ironedPercentage', { percentage: Math.floor(100 * fraction) });
  return (
    <Card style={styles.card}>
      <PatternMap grid={grid} rect={bounds} size={OVERVIEW_SIZE} variant="thumbnail">
        {(scale) => (
          <ZoneHighlight rect={bounds} zone={getVisibleRect(route, zoneIndex)} scale={scale} />
        )}
      </PatternMap>
      <VStack fill gap="sm">
        <Text variant="bodyStrong">{t('iron.wholePiece')}</Text>
        <ProgressBar label={progressText} fraction={fraction} />
        <Text variant="secondary">{progressText}</Text>
      </VStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
});
