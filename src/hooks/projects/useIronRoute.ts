import { findMainBeadSize, planIronRoute } from '@/core/ironing';
import { mirrorGrid } from '@/core/mirror';
import type { PatternProject } from '@/core/project';

import { useColourLookup } from '../useColours';
import { useMirrorPreference, usePatternPreference } from '../viewer/usePatternPreference';

/** The route over the side of the piece that faces up. `route` is null if there are no beads. */
export function useIronRoute({ patternId, swappedGrid, plannedUsage }: PatternProject) {
  const getColour = useColourLookup();
  const [isPlacedMirrored] = useMirrorPreference(patternId);
  const [isSecondSide, setIsSecondSide] = usePatternPreference('ironSecondSide', patternId, false);
  const grid = isPlacedMirrored === isSecondSide ? swappedGrid : mirrorGrid(swappedGrid);
  const route = planIronRoute(grid, findMainBeadSize(plannedUsage, getColour));
  return { grid, route, toggleSide: () => setIsSecondSide(!isSecondSide) };
}
