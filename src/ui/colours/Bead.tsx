import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Colour, SurfaceFinish } from '@/core/colour';
import { useThemeColors } from '@/theme/useTheme';

// All shapes are in a 44-unit square centred on the origin. The ring spans radii 7 to 21.
const RING = { r: 14, strokeWidth: 14 };
const EDGE_PATH = 'M21 0A21 21 0 0 0-21 0A21 21 0 0 0 21 0M7 0A7 7 0 0 0-7 0A7 7 0 0 0 7 0';
const HIGHLIGHT_PATH = 'M-14.5-6A15.7 15.7 0 0 1-4-15.2';
const SHEEN_PATH = 'M-13.6-3.4A14 14 0 0 1 0-14M13.6 3.4A14 14 0 0 1 3.4 13.6';
const SPARKLE_PATH = 'M5-14h.1M13-8h.1M16 3h.1M9 11h.1M0 16h.1M-9 10h.1M-16 4h.1M9-1h.1';
const HALF_RING_PATH = 'M9.9-9.9A14 14 0 0 1-9.9 9.9';

const RING_OPACITIES: Partial<Record<SurfaceFinish, number>> = {
  transparent: 0.45,
  translucent: 0.75,
};

function FinishMarks({ finish, hex }: { finish: SurfaceFinish; hex: string }) {
  switch (finish) {
    case 'transparent':
    case 'translucent':
      return <Circle r={17.5} stroke="#8894A0" strokeOpacity={0.45} strokeDasharray="3 2.5" />;
    case 'pearl':
    case 'metallic':
      return (
        <Path
          d={SHEEN_PATH}
          stroke="white"
          strokeOpacity={0.55}
          strokeWidth={8}
          strokeLinecap="round"
        />
      );
    case 'glitter':
      return <Path d={SPARKLE_PATH} stroke="#FFF3B0" strokeWidth={2.6} strokeLinecap="round" />;
    case 'glow':
      return (
        <Circle
          r={14}
          stroke="#F0FFC2"
          strokeOpacity={0.85}
          strokeWidth={4}
          fill={hex}
          fillOpacity={0.3}
        />
      );
    case 'thermochromic':
    case 'photochromic':
      return (
        <Path
          d={HALF_RING_PATH}
          stroke="white"
          strokeOpacity={0.6}
          strokeWidth={RING.strokeWidth}
        />
      );
    default:
      return null;
  }
}

interface BeadProps {
  colour: Pick<Colour, 'hex'> & Partial<Pick<Colour, 'surfaceFinish'>>;
  size?: number;
}

/** A colour swatch, drawn as a bead seen from above. */
export const Bead = memo(function Bead({ colour, size = 44 }: BeadProps) {
  const { hex, surfaceFinish = 'solid' } = colour;
  const { beadEdge } = useThemeColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-22 -22 44 44" fill="none">
        <Circle {...RING} stroke={hex} strokeOpacity={RING_OPACITIES[surfaceFinish] ?? 1} />
        <FinishMarks finish={surfaceFinish} hex={hex} />
        <Path
          d={HIGHLIGHT_PATH}
          stroke="white"
          strokeOpacity={0.5}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <Path d={EDGE_PATH} stroke={beadEdge} strokeWidth={Math.min(2, 40 / size)} />
      </Svg>
    </View>
  );
});
