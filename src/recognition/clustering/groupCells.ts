import type { CellSample } from '../sampling/sampleCells';
import { computeInkDistance } from '../sampling/sampleInk';
import { mapProgress, type Task } from '../task';
import { averageAppearance, type Appearance, type CellGroup } from './cellGroup';
import type { Tolerance } from './tolerance';

/** These limits bound the time for an image in which watermarks make many cells unique. */
const MAX_SEED_COUNT = 250;
const MAX_CANDIDATE_COUNT = 400;
/** Beyond this number of groups, the tolerance widens steeply. */
const TARGET_GROUP_COUNT = 300;
/** No other group is searched for once one is this close. */
const CERTAIN_DISTANCE = 0.1;
const CELLS_PER_STEP = 16;

/** Returns 1 at the tolerance, and any value above `limit` once the distance exceeds that. */
function computeDistance(
  first: Appearance,
  second: Appearance,
  tolerance: Tolerance,
  limit: number,
): number {
  const firstLab = first.fill.lab;
  const secondLab = second.fill.lab;
  const lightness = (firstLab[0] - secondLab[0]) / tolerance.lightness;
  if (lightness * lightness > limit) return Infinity;
  const a = (firstLab[1] - secondLab[1]) / tolerance.chroma;
  const b = (firstLab[2] - secondLab[2]) / tolerance.chroma;
  const fillDistance = lightness * lightness + a * a + b * b;
  if (fillDistance > limit || tolerance.ink === Infinity) return fillDistance;
  const inkLimit = (limit - fillDistance) * tolerance.ink;
  return fillDistance + computeInkDistance(first.ink, second.ink, inkLimit) / tolerance.ink;
}

/** Tries `likelyGroup` first, because a close match lets the other comparisons stop early. */
function findNearestGroup(
  cell: CellSample,
  groups: CellGroup[],
  likelyGroup: CellGroup | undefined,
  tolerance: Tolerance,
  maxDistance: number,
): { group?: CellGroup; distance: number } {
  const likelyDistance = likelyGroup
    ? computeDistance(cell, likelyGroup, tolerance, maxDistance)
    : Infinity;
  let group = likelyDistance < maxDistance ? likelyGroup : undefined;
  let distance = Math.min(likelyDistance, maxDistance);
  for (let index = 0; index < groups.length && distance > CERTAIN_DISTANCE; index++) {
    if (groups[index] === likelyGroup) continue;
    const candidateDistance = computeDistance(cell, groups[index], tolerance, distance);
    if (candidateDistance >= distance) continue;
    group = groups[index];
    distance = candidateDistance;
  }
  return { group, distance };
}

function sortBySize(groups: CellGroup[]): CellGroup[] {
  return groups.sort((first, second) => second.cells.length - first.cells.length);
}

/** Finds the mean appearances that several cells share. */
function* findSeeds(cells: readonly CellSample[], tolerance: Tolerance): Task<CellGroup[]> {
  let groups: CellGroup[] = [];
  let group: CellGroup | undefined;
  for (const [index, cell] of cells.entries()) {
    if (index % CELLS_PER_STEP === 0) yield { stage: 'clustering', fraction: index / cells.length };
    group = findNearestGroup(cell, groups, group, tolerance, 1).group;
    if (group) {
      const isPowerOfTwo = Number.isInteger(Math.log2(group.cells.push(cell)));
      if (isPowerOfTwo) Object.assign(group, averageAppearance(group.cells));
    } else if (
      groups.push({ fill: cell.fill, ink: cell.ink, cells: [cell] }) > MAX_CANDIDATE_COUNT
    ) {
      groups = sortBySize(groups.reverse()).slice(0, MAX_SEED_COUNT);
    }
  }
  return sortBySize(groups.filter((candidate) => candidate.cells.length > 1))
    .slice(0, MAX_SEED_COUNT)
    .map(({ fill, ink }) => ({ fill, ink, cells: [] }));
}

/** Adds each cell to the nearest of `groups` within the tolerance, or else to a new group. */
function* assignCells(
  cells: readonly CellSample[],
  groups: CellGroup[],
  tolerance: Tolerance,
): Task<void> {
  const exampleDistances = new Map<CellGroup, number>();
  let group: CellGroup | undefined;
  for (const [index, cell] of cells.entries()) {
    if (index % CELLS_PER_STEP === 0) yield { stage: 'clustering', fraction: index / cells.length };
    const maxDistance = Math.max(1, (groups.length / TARGET_GROUP_COUNT) ** 4);
    const nearest = findNearestGroup(cell, groups, group, tolerance, maxDistance);
    group = nearest.group ?? { fill: cell.fill, ink: cell.ink, cells: [] };
    if (!nearest.group) groups.push(group);
    if (nearest.distance < (exampleDistances.get(group) ?? Infinity)) {
      exampleDistances.set(group, nearest.distance);
      group.cells.unshift(cell);
    } else {
      group.cells.push(cell);
    }
  }
}

/** Groups cells by fill and ink, the largest group first. One colour may give several groups. */
export function* groupCells(cells: readonly CellSample[], tolerance: Tolerance): Task<CellGroup[]> {
  const groups = yield* mapProgress(findSeeds(cells, tolerance), 'clustering', 0, 0.4);
  yield* mapProgress(assignCells(cells, groups, tolerance), 'clustering', 0.4, 1);
  const usedGroups = groups.filter((group) => group.cells.length > 0);
  for (const group of usedGroups) {
    yield { stage: 'clustering', fraction: 1 };
    Object.assign(group, averageAppearance(group.cells));
  }
  return sortBySize(usedGroups);
}
