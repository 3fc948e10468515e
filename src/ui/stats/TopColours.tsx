import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Stats } from '@/core/stats';
import { useColourLookup } from '@/hooks/useColours';
import { useFormatters } from '@/hooks/useFormatters';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { Bead } from '../colours/Bead';
import { Card } from '../components/Card';
import { Section } from '../components/Section';
import { HStack, VStack } from '../components/Stack';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { openColour } from '../navigation';

interface ColourBarProps {
  colourId: string;
  count: number;
  maxCount: number;
}

function ColourBar({ colourId, count, maxCount }: ColourBarProps) {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const colour = useColourLookup()(colourId);
  const width = `${(100 * count) / maxCount}%` as const;
  return (
    <Touchable style={styles.row} onPress={() => openColour(colourId)}>
      <Bead colour={colour} size={28} />
      <VStack fill gap="xs">
        <HStack gap="md" justify="space-between">
          <Text variant="bodyStrong" style={styles.code}>
            {colour.code}
          </Text>
          <Text variant="label">{formatNumber(count)}</Text>
        </HStack>
        <View testID="top-colour-track" style={styles.track}>
          <View style={[styles.bar, { width, backgroundColor: colour.hex }]} />
        </View>
      </VStack>
    </Touchable>
  );
}

export function TopColours({ topColours }: Pick<Stats, 'topColours'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Section title={t('stats.topColours')}>
      <Card style={styles.card}>
        {topColours.map(([colourId, count]) => (
          <ColourBar key={colourId} colourId={colourId} count={count} maxCount={topColours[0][1]} />
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, paddingVertical: spacing.xs },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  code: { flexShrink: 1 },
  // On its own line, so that its length does not depend on the width of the code or count.
  track: { borderRadius: radius.pill, backgroundColor: colors.background },
  bar: {
    height: 10,
    minWidth: 10,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.beadEdge,
  },
}));
