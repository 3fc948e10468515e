import { countCells, type CellGrid } from './pattern';
import type { CompletionData, PatternData, ProjectData, SwapData } from './records';
import { countBeads, type Usage } from './usage';

export type ProjectStatus = 'inProgress' | 'paused' | 'completed';

/** A project record with the records that belong to it and the values derived from them. */
export interface Project extends ProjectData {
  id: string;
  status: ProjectStatus;
  notes: string;
  completion: CompletionData | null;
  swaps: readonly SwapData[];
  /** As stored, before swaps. Null for a colour list, or until the pattern record has synced. */
  pattern: PatternData | null;
  /** The pattern as it is shown, with swaps applied. */
  swappedGrid: CellGrid | null;
  /** With swaps applied. */
  plannedUsage: Usage;
  /** The part of `plannedUsage` that is marked as placed. */
  placedUsage: Usage;
  /** Excludes the time since `timerStartedAt`. */
  timerSeconds: number;
  timerStartedAt: string | null;
}

export interface PatternProject extends Project {
  patternId: string;
  pattern: PatternData;
  swappedGrid: CellGrid;
}

export function hasPattern(project: Project): project is PatternProject {
  return project.pattern !== null;
}

export function getProjectStatus(paused: boolean, isCompleted: boolean): ProjectStatus {
  if (isCompleted) return 'completed';
  return paused ? 'paused' : 'inProgress';
}

export function isActiveProject(project: Pick<Project, 'status'>): boolean {
  return project.status !== 'completed';
}

/** Returns the colours of the project's own cells or colour list, before swaps. */
export function getUnswappedColourIds({ pattern, manualUsage }: Project): string[] {
  return Object.keys(pattern ? countCells(pattern) : (manualUsage ?? {}));
}

/** The project has a pattern whose record has not reached this device yet. */
export function isPatternPending(project: Pick<Project, 'patternId' | 'pattern'>): boolean {
  return project.patternId !== null && project.pattern === null;
}

/** Rounded down, so that 100 means that every bead is placed. */
export function getPlacedPercentage(
  project: Pick<Project, 'plannedUsage' | 'placedUsage'>,
): number {
  const plannedCount = countBeads(project.plannedUsage);
  return plannedCount === 0
    ? 0
    : Math.floor((100 * countBeads(project.placedUsage)) / plannedCount);
}
