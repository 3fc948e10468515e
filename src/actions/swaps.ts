import { computeDeltaE } from '@/core/colourSpace';
import { getUnswappedColourIds, type Project } from '@/core/project';
import { deriveSwapId } from '@/core/recordIds';
import type { SwapData } from '@/core/records';
import { getSwappedColourId } from '@/core/usage';
import type { Database } from '@/db/database';
import { selectColourLookup } from '@/db/selectors/colours';
import type { RecordChange } from '@/db/tables';

import { writeWithUndo, type Undo } from './undo';

type SwapIdentity = Pick<SwapData, 'projectId' | 'fromColourId'>;

export function buildSwapWrite(data: SwapData): RecordChange {
  return { type: 'swap', id: deriveSwapId(data.projectId, data.fromColourId), data };
}

export function buildSwapRemoval({ projectId, fromColourId }: SwapIdentity): RecordChange {
  return { type: 'swap', id: deriveSwapId(projectId, fromColourId), data: null };
}

/**
 * Replaces every bead that the project shows as `shownColourId`. Swaps apply in one step, so those
 * that point to `shownColourId` are rewritten, and one that would point to its own source is removed.
 */
export function swapColour(
  database: Database,
  project: Project,
  shownColourId: string,
  toColourId: string,
): Undo {
  const getColour = selectColourLookup(database.getTables());
  const projectId = project.id;
  const changes = getUnswappedColourIds(project)
    .filter((colourId) => getSwappedColourId(colourId, project.swaps) === shownColourId)
    .map((fromColourId) => {
      if (fromColourId === toColourId) return buildSwapRemoval({ projectId, fromColourId });
      const deltaE = computeDeltaE(getColour(fromColourId).lab, getColour(toColourId).lab);
      return buildSwapWrite({ projectId, fromColourId, toColourId, deltaE });
    });
  return writeWithUndo(database, changes);
}

export function removeSwap(database: Database, swap: SwapIdentity): Undo {
  return writeWithUndo(database, [buildSwapRemoval(swap)]);
}
