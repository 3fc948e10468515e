import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Colour } from '@/core/colour';
import type { CellGrid } from '@/core/pattern';
import { useColourLookup } from '@/hooks/useColours';
import { spacing } from '@/theme/tokens';

import { Bead } from '../colours/Bead';
import { CardSegment } from '../components/Card';
import { HStack, VStack } from '../components/Stack';
import { Text } from '../components/Text';
import { PatternPreview } from '../patterns/PatternPreview';

function PreviewCard({
  grid,
  colour,
  caption,
}: {
  grid: CellGrid | null;
  colour: Colour;
  caption: string;
}) {
  const getColour = useColourLookup();
  return (
    <CardSegment isFirst isLast style={styles.card}>
      {grid ? (
        <PatternPreview grid={grid} getColour={getColour} variant="large" style={styles.pattern} />
      ) : (
        <VStack align="center" style={styles.bead}>
          <Bead colour={colour} size={88} />
        </VStack>
      )}
      <Text variant="label" align="center" style={styles.caption}>
        {caption}
      </Text>
    </CardSegment>
  );
}

interface SwapPreviewProps {
  /** Without a pattern, the two beads are shown. */
  grid: CellGrid | null;
  fromColour: Colour;
  toColour: Colour;
}

/** The pattern before and after a swap, side by side. */
export function SwapPreview({ grid, fromColour, toColour }: SwapPreviewProps) {
  const { t } = useTranslation();
  const gridAfterSwap = useMemo(
    () =>
      grid && {
        ...grid,
        palette: grid.palette.map((id) => (id === fromColour.id ? toColour.id : id)),
      },
    [grid, fromColour.id, toColour.id],
  );
  return (
    <HStack gap="md" align="stretch">
      <PreviewCard
        grid={grid}
        colour={fromColour}
        caption={t('plan.similar.before', { code: fromColour.code })}
      />
      <PreviewCard
        grid={gridAfterSwap}
        colour={toColour}
        caption={t('plan.similar.after', { code: toColour.code })}
      />
    </HStack>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  pattern: { aspectRatio: 1, borderRadius: 0 },
  bead: { paddingTop: spacing.lg },
  caption: { padding: spacing.sm },
});
