import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { computeImageTransforms } from '@/core/canvas/imageTransforms';
import type { ViewArea } from '@/core/canvas/viewArea';
import { getGridRect } from '@/core/cellRect';
import { createRectangleCorners } from '@/core/homography';
import type { PatternData } from '@/core/records';
import { useMediaUri } from '@/hooks/useMediaUri';

import type { ZoomTransform } from '../../zoom/zoomTransform';
import { getLayerBox } from './layerGeometry';

/** The image is stretched to a square of this side, so its own size need not be known. */
const IMAGE_SIZE = 1000;
const WHOLE_IMAGE = createRectangleCorners(0, 0, 1, 1);

interface OriginalImageProps {
  pattern: PatternData;
  area: ViewArea;
  opacity: number;
  drawnTransform: ZoomTransform;
}

/** The source image, straightened so that its grid lies on the cells. */
export function OriginalImage({ pattern, area, opacity, drawnTransform }: OriginalImageProps) {
  const { uri } = useMediaUri(pattern.sourceImageKey);
  if (uri === null) return null;

  const { scale } = drawnTransform;
  const transforms = computeImageTransforms(
    pattern.sourceCorners ?? WHOLE_IMAGE,
    IMAGE_SIZE,
    pattern.cols * scale,
    pattern.rows * scale,
  );
  const origin = {
    left: -area.col * scale - IMAGE_SIZE / 2,
    top: -area.row * scale - IMAGE_SIZE / 2,
  };
  const image = (
    <Image
      testID="original-image"
      accessibilityLabel=""
      source={{ uri }}
      contentFit="fill"
      style={[styles.square, { opacity }]}
    />
  );
  return (
    <View
      style={[
        styles.clip,
        getLayerBox(drawnTransform, getGridRect(area)),
        area.isMirrored && styles.mirrored,
      ]}
    >
      <View style={[styles.square, origin]}>
        {transforms.reduceRight(
          (child, transform) => (
            <View style={[styles.square, { transform }]}>{child}</View>
          ),
          image,
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', overflow: 'hidden' },
  mirrored: { transform: [{ scaleX: -1 }] },
  square: { position: 'absolute', width: IMAGE_SIZE, height: IMAGE_SIZE },
});
