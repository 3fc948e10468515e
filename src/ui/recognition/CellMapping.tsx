import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { View } from 'react-native';

import { getCellColourId } from '@/core/pattern';
import type { ReviewDraft } from '@/hooks/recognition/useRecognitionDraft';
import { useColourLookup } from '@/hooks/useColours';
import { radius } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { Bead } from '../colours/Bead';
import { Icon } from '../components/Icon';
import { HStack } from '../components/Stack';
import { CellCrop } from './CellCrop';

interface CellMappingProps {
  draft: ReviewDraft;
  cellIndex: number;
  size?: number;
}

/** A cell of the original image, and the bead that the pattern has there. */
export function CellMapping({ draft, cellIndex, size = 40 }: CellMappingProps) {
  const styles = useStyles();
  const getColour = useColourLookup();
  const colourId = getCellColourId(draft.summary.pattern, cellIndex);
  return (
    <HStack gap="xs">
      <CellCrop
        pixels={draft.chart.pixels}
        grid={draft.review.grid}
        cellIndex={cellIndex}
        size={size}
      />
      <Icon icon={ArrowRight} size={16} color="textSecondary" />
      {colourId ? (
        <Bead colour={getColour(colourId)} size={size} />
      ) : (
        <View style={[styles.placeholder, { width: size, height: size }]} />
      )}
    </HStack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  placeholder: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.pill,
    borderColor: colors.controlBorder,
  },
}));
