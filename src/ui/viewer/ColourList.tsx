import { FlashList } from '@shopify/flash-list';
import { partition, union } from 'es-toolkit';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { assignCellLabels, shortenCode } from '@/core/canvas/cellLabels';
import { sortColours, type Colour } from '@/core/colour';
import { useColourLookup } from '@/hooks/useColours';
import type { AreaUsage } from '@/hooks/viewer/useAreaUsage';
import type { ToolState } from '@/hooks/viewer/useToolState';
import type { Viewer } from '@/hooks/viewer/useViewer';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { Bead } from '../colours/Bead';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';

const BEAD_SIZE = 30;
/** Short, because each chip adds SVG elements to those of the canvas. */
const DRAW_DISTANCE = 60;

interface ColourChipProps {
  colour: Colour | null;
  title: string;
  caption: string;
  /** Makes the chip a toggle. */
  isChecked?: boolean;
  trailing?: ReactNode;
  onPress: () => void;
}

function ColourChip({ colour, title, caption, isChecked, trailing, onPress }: ColourChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      aria-label={`${title}, ${caption}`}
      style={[styles.chip, isChecked && styles.checked]}
      onPress={onPress}
    >
      {colour && <Bead colour={colour} size={BEAD_SIZE} />}
      <View style={styles.text}>
        <Text variant="label">{title}</Text>
        <Text variant="caption">{caption}</Text>
      </View>
      {trailing}
    </Touchable>
  );
}

interface ColourListProps {
  viewer: Viewer;
  tools: ToolState;
  usage: AreaUsage;
  isVertical: boolean;
  onPress: (colourId: string) => void;
}

/** The colours of the open board or the whole pattern, in code order, with what is left of each. */
export function ColourList({ viewer, tools, usage, isVertical, onPress }: ColourListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getColour = useColourLookup();
  const { grid, highlights } = viewer;
  const { tool, markMode, paintColourId } = tools;
  const labels = useMemo(
    () => assignCellLabels(grid.palette.map(getColour)),
    [grid.palette, getColour],
  );
  // These are listed first. Later highlights are not, so that no chip moves under the finger.
  const [initialHighlights] = useState(highlights);
  // A highlight stays listed on a board that lacks its colour, so that it can be switched off.
  const colours = useMemo(() => {
    const sortedColours = sortColours(
      union(Object.keys(usage.plannedUsage), highlights).map(getColour),
    );
    return partition(sortedColours, ({ id }) => initialHighlights.includes(id)).flat();
  }, [usage.plannedUsage, highlights, initialHighlights, getColour]);
  const changesColours = tool === 'edit' || tool === 'replace';
  const togglesHighlights = !changesColours && !(tool === 'mark' && markMode === 'colour');
  const paintColour = paintColourId === null ? null : getColour(paintColourId);

  function getCaption(colourId: string): string {
    const plannedCount = usage.plannedUsage[colourId] ?? 0;
    if (changesColours || plannedCount === 0) return t('common.beadCount', { count: plannedCount });
    const remaining = plannedCount - (usage.placedUsage[colourId] ?? 0);
    return remaining === 0 ? t('viewer.colourDone') : t('viewer.remaining', { remaining });
  }

  function getTitle(colour: Colour): string {
    const label = labels.get(colour.id);
    return label === shortenCode(colour) ? colour.code : `${label} ${colour.code}`;
  }

  return (
    <View style={isVertical ? styles.column : styles.row}>
      {tool === 'edit' && (
        <View style={isVertical ? styles.paintColourAbove : styles.paintColourBeside}>
          <ColourChip
            colour={paintColour}
            title={paintColour?.code ?? t('viewer.edit.chooseColour')}
            caption={t('viewer.edit.paintColour')}
            trailing={<Icon icon={ChevronDown} size={16} />}
            onPress={() => tools.updateTools({ sheet: { name: 'paintColour', cellIndices: [] } })}
          />
        </View>
      )}
      <View style={styles.list}>
        <FlashList
          // FlashList throws if `horizontal` changes.
          key={String(isVertical)}
          horizontal={!isVertical}
          data={colours}
          drawDistance={DRAW_DISTANCE}
          keyExtractor={(colour) => colour.id}
          showsHorizontalScrollIndicator={false}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          renderItem={({ item: colour }) => (
            <ColourChip
              colour={colour}
              title={getTitle(colour)}
              caption={getCaption(colour.id)}
              isChecked={togglesHighlights ? highlights.includes(colour.id) : undefined}
              onPress={() => onPress(colour.id)}
            />
          )}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', paddingTop: spacing.xs },
  column: { flex: 1, paddingTop: spacing.sm },
  list: { flex: 1, minHeight: MIN_TOUCH_SIZE + 2 * spacing.xs },
  content: { paddingHorizontal: spacing.sm },
  paintColourBeside: {
    paddingHorizontal: spacing.sm,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  paintColourAbove: {
    padding: spacing.sm,
    paddingTop: 0,
    marginBottom: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    margin: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  checked: { borderColor: colors.text, boxShadow: `0 0 0 1px ${colors.text}` },
  // No `flexGrow`: on a phone, it would make each chip as wide as the whole horizontal list.
  text: { flexShrink: 1, marginRight: 'auto' },
}));
