import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { getVisibleRect, isWholeRouteVisible, type IronRoute } from '@/core/ironing';
import type { CellGrid } from '@/core/pattern';
import { FORM_MAX_WIDTH, GUTTER, radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { PatternMap, ZoneHighlight } from './PatternMap';
import { RouteLines } from './RouteLines';

const MIN_SIZE = 200;
/** The part of the window's height that the map may take. */
const HEIGHT_FRACTIONS = { small: 0.3, large: 0.46 };

export interface RouteProps {
  grid: CellGrid;
  route: IronRoute;
}

interface RouteMapProps extends RouteProps {
  /** -1 before the first zone, and the zone count after the last. */
  currentIndex: number;
  variant?: keyof typeof HEIGHT_FRACTIONS;
}

/** The route over the pattern. A large pattern shows only the surroundings of the current zone. */
export const RouteMap = memo(function RouteMap(props: RouteMapProps) {
  const { grid, route, currentIndex, variant = 'small' } = props;
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const maxWidth = Math.min(windowSize.width, FORM_MAX_WIDTH) - 2 * (GUTTER + spacing.sm);
  const size = Math.max(
    MIN_SIZE,
    Math.min(maxWidth, windowSize.height * HEIGHT_FRACTIONS[variant]),
  );
  const hasCurrentZone = currentIndex >= 0 && currentIndex < route.zones.length;
  const rect = hasCurrentZone ? getVisibleRect(route, currentIndex) : route.bounds;
  return (
    <View style={styles.frame}>
      <PatternMap grid={grid} rect={rect} size={size}>
        {(scale) => (
          <>
            {hasCurrentZone && (
              <ZoneHighlight rect={rect} zone={route.zones[currentIndex]} scale={scale} />
            )}
            {(hasCurrentZone || isWholeRouteVisible(route)) && (
              <RouteLines route={route} rect={rect} currentIndex={currentIndex} scale={scale} />
            )}
          </>
        )}
      </PatternMap>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    paddingVertical: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
}));
