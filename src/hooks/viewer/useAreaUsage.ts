import { useMemo } from 'react';

import { countBoardCells } from '@/core/boards';
import { countPlacedCellsInRect } from '@/core/placement';
import type { Project } from '@/core/project';

import type { Viewer } from './useViewer';

export type AreaUsage = Pick<Project, 'plannedUsage' | 'placedUsage'>;

/** The counts of the open board, or else of the whole pattern. */
export function useAreaUsage({ project, grid, placedMask, area }: Viewer): AreaUsage {
  const boardUsage = useMemo(() => {
    if (!area.isBoard) return null;
    const placedUsage = countPlacedCellsInRect(grid, placedMask, area);
    return { plannedUsage: countBoardCells(grid, area), placedUsage };
  }, [grid, placedMask, area]);
  return boardUsage ?? project;
}
