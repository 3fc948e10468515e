import { weakMapMemoize } from 'reselect';

import { compareStrings } from '@/core/compareStrings';
import { applySwapsToGrid, countCells, countPlacedCells } from '@/core/pattern';
import { getProjectStatus, isActiveProject, type Project } from '@/core/project';
import type {
  CompletionData,
  PatternData,
  PlacedRowData,
  ProjectData,
  SwapData,
} from '@/core/records';
import { applySwapsToUsage } from '@/core/usage';

import type { Tables } from '../tables';
import { createSelector, createStableGrouper, EMPTY_GROUP } from './memoize';
import { selectPlacedRowsByPattern } from './patterns';
import { selectActiveTimerRun, selectTimerSecondsByProject } from './timer';

const groupSwaps = createStableGrouper((swap: SwapData) => swap.projectId);
const getCellUsage = weakMapMemoize(countCells);
const getPlacedUsage = weakMapMemoize(countPlacedCells);
const getSwappedGrid = weakMapMemoize(applySwapsToGrid);
const getSwappedUsage = weakMapMemoize(applySwapsToUsage);

/** Memoised on each argument, so a project keeps its identity until one of its records changes. */
const assembleProject = weakMapMemoize(
  (
    data: ProjectData,
    pattern: PatternData | null,
    completion: CompletionData | null,
    notesData: { notes: string } | undefined,
    swaps: readonly SwapData[],
    placedRows: readonly PlacedRowData[],
    id: string,
    timerSeconds: number,
    timerStartedAt: string | null,
  ): Project => ({
    ...data,
    id,
    status: getProjectStatus(data.paused, completion !== null),
    notes: notesData?.notes ?? '',
    completion,
    swaps,
    pattern,
    swappedGrid: pattern && getSwappedGrid(pattern, swaps),
    plannedUsage: getSwappedUsage(
      pattern ? getCellUsage(pattern) : (data.manualUsage ?? {}),
      swaps,
    ),
    placedUsage: pattern ? getSwappedUsage(getPlacedUsage(pattern, placedRows), swaps) : {},
    timerSeconds,
    timerStartedAt,
  }),
);

const selectSwapsByProject = createSelector([(tables: Tables) => tables.swap], (swaps) =>
  groupSwaps(swaps.values()),
);

/** All projects, newest first. */
export const selectProjects = createSelector(
  [
    (tables: Tables) => tables.project,
    (tables: Tables) => tables.pattern,
    (tables: Tables) => tables.completion,
    (tables: Tables) => tables.projectNotes,
    selectSwapsByProject,
    selectPlacedRowsByPattern,
    selectTimerSecondsByProject,
    selectActiveTimerRun,
  ],
  (projects, patterns, completions, notes, swaps, placedRows, timerSeconds, activeRun) =>
    [...projects]
      .map(([id, data]) =>
        assembleProject(
          data,
          patterns.get(data.patternId ?? '') ?? null,
          completions.get(id) ?? null,
          notes.get(id),
          swaps.get(id) ?? EMPTY_GROUP,
          placedRows.get(data.patternId ?? '') ?? EMPTY_GROUP,
          id,
          timerSeconds.get(id) ?? 0,
          activeRun?.projectId === id ? activeRun.startedAt : null,
        ),
      )
      .sort((first, second) => compareStrings(second.createdAt, first.createdAt)),
);

const selectProjectsById = createSelector(
  [selectProjects],
  (projects) => new Map(projects.map((project) => [project.id, project])),
);

export function selectProject(tables: Tables, projectId: string): Project | undefined {
  return selectProjectsById(tables).get(projectId);
}

export const selectActiveProjectCount = createSelector(
  [selectProjects],
  (projects) => projects.filter(isActiveProject).length,
);
