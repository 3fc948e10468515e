import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCellCoordinates } from '@/recognition/gridGeometry';
import type { Grid, RgbaImage } from '@/recognition/types';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { CellCrop } from './CellCrop';

const TILE_PADDING = 6;

interface CellTileProps {
  pixels: RgbaImage;
  grid: Grid;
  cellIndex: number;
  width: number;
  isFlagged: boolean;
  isSelected: boolean;
  onToggle: (cellIndex: number) => void;
}

export const CellTile = memo(function CellTile({
  pixels,
  grid,
  cellIndex,
  width,
  isFlagged,
  isSelected,
  onToggle,
}: CellTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const coordinates = getCellCoordinates(grid, cellIndex);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={t(
        isFlagged ? 'recognition.cells.flaggedPosition' : 'recognition.cells.position',
        coordinates,
      )}
      style={[styles.tile, { width }]}
      onPress={() => onToggle(cellIndex)}
    >
      {isSelected && <View style={styles.selection} />}
      <CellCrop pixels={pixels} grid={grid} cellIndex={cellIndex} size={width - 2 * TILE_PADDING} />
      <Text
        variant="caption"
        color={isSelected ? 'textInverse' : undefined}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {`${coordinates.row}, ${coordinates.col}`}
      </Text>
      {(isSelected || isFlagged) && (
        <View style={[styles.badge, isSelected && styles.selectedBadge]}>
          <Icon
            icon={isSelected ? Check : TriangleAlert}
            size={13}
            color={isSelected ? 'textInverse' : 'warning'}
          />
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  tile: { alignItems: 'center', paddingTop: TILE_PADDING, paddingBottom: spacing.xs },
  selection: {
    position: 'absolute',
    inset: 1,
    borderRadius: TILE_PADDING,
    backgroundColor: colors.text,
  },
  badge: {
    position: 'absolute',
    top: 1,
    right: 1,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.warningSurface,
  },
  selectedBadge: { backgroundColor: colors.text },
}));
