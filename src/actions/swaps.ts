import { uniq } from 'es-toolkit';

import { computeDeltaE } from '@/core/colourSpace';
import { getUnswappedColourIds, type Project } from '@/core/project';
import { deriveSwapId } from '@/core/recordIds';
import type { SwapData } from '@/core/records';
import { getSwappedColourId } from '@/core/usage';
import type { Database } from '@/db/database';
import { selectColourLookup } from '@/db/selectors/colours';
import { selectPatternProgress } from '@/db/selectors/patterns';
import type { RecordChange } from '@/db/tables';

import { buildProgressUpdate } from './patternProgress';
import { writeWithUndo, type Undo } from './undo';

type SwapIdentity = Pick<SwapData, 'projectId' | 'fromColourId'>;

/** The id of each substitute, by the id of the shown colour that it replaces. */
type SubstituteIds = Readonly<Record<string, string>>;

export function buildSwapWrite(data: SwapData): RecordChange {
  return { type: 'swap', id: deriveSwapId(data.projectId, data.fromColourId), data };
}

export function buildSwapRemoval({ projectId, fromColourId }: SwapIdentity): RecordChange {
  return { type: 'swap', id: deriveSwapId(projectId, fromColourId), data: null };
}

/** Returns the project's own colours that its swaps show as `shownColourId`. */
function findSourceColourIds(project: Project, shownColourId: string): string[] {
  return getUnswappedColourIds(project).filter(
    (colourId) => getSwappedColourId(colourId, project.swaps) === shownColourId,
  );
}

/** Highlights hold colour ids as shown, so they must change with the swaps. */
function buildHighlightChanges(
  database: Database,
  { patternId }: Project,
  substituteIds: SubstituteIds,
): RecordChange[] {
  if (patternId === null) return [];
  const progress = selectPatternProgress(database.getTables(), patternId);
  if (!progress.highlights.some((id) => id in substituteIds)) return [];
  const highlights = uniq(progress.highlights.map((id) => substituteIds[id] ?? id));
  return [buildProgressUpdate(database, patternId, { highlights })];
}

/**
 * Replaces every bead of the shown colours. Swaps apply in one step, so those that point to a
 * replaced colour are rewritten, and one that would point to its own source is removed.
 */
export function swapColours(
  database: Database,
  project: Project,
  substituteIds: SubstituteIds,
): Undo {
  const getColour = selectColourLookup(database.getTables());
  const projectId = project.id;
  const changes = Object.entries(substituteIds).flatMap(([shownColourId, toColourId]) =>
    findSourceColourIds(project, shownColourId).map((fromColourId) => {
      if (fromColourId === toColourId) return buildSwapRemoval({ projectId, fromColourId });
      const deltaE = computeDeltaE(getColour(fromColourId).lab, getColour(toColourId).lab);
      return buildSwapWrite({ projectId, fromColourId, toColourId, deltaE });
    }),
  );
  const highlightChanges = buildHighlightChanges(database, project, substituteIds);
  return writeWithUndo(database, [...changes, ...highlightChanges]);
}

export function swapColour(
  database: Database,
  project: Project,
  shownColourId: string,
  toColourId: string,
): Undo {
  return swapColours(database, project, { [shownColourId]: toColourId });
}

/** The substitute's highlight moves to the restored colour, unless other beads still show it. */
export function removeSwap(database: Database, project: Project, swap: SwapData): Undo {
  const isSubstituteShared = findSourceColourIds(project, swap.toColourId).length > 1;
  const highlightChanges = isSubstituteShared
    ? []
    : buildHighlightChanges(database, project, { [swap.toColourId]: swap.fromColourId });
  return writeWithUndo(database, [buildSwapRemoval(swap), ...highlightChanges]);
}
