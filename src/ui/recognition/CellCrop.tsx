import { Image } from 'expo-image';
import { memo } from 'react';
import { View } from 'react-native';

import type { Grid, RgbaImage } from '@/recognition/types';
import { encodeCellCrop } from '@/services/images/encodeCellCrop';
import { createThemedStyles } from '@/theme/useTheme';

interface CellCropProps {
  pixels: RgbaImage;
  grid: Grid;
  cellIndex: number;
  size: number;
}

/** One cell as the original image shows it. */
export const CellCrop = memo(function CellCrop({ pixels, grid, cellIndex, size }: CellCropProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Image
        accessibilityLabel=""
        source={encodeCellCrop(pixels, grid, cellIndex)}
        cachePolicy="none"
        recyclingKey={String(cellIndex)}
        style={styles.image}
      />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  frame: { borderWidth: 1, borderColor: colors.controlBorder },
  image: { flex: 1 },
}));
