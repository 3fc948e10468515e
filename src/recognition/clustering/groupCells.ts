import type { CellSample } from '../sampling/sampleCells';
import { pickEvenly } from '../statistics';
import { mapProgress, type Task } from '../task';
import { averageAppearance, type CellGroup } from './cellGroup';
import { GroupIndex } from './groupIndex';
import type { Tolerance } from './tolerance';

/** These limits bound the time for an image in which watermarks make many cells unique. */
const MAX_SEED_COUNT = 250;
const MAX_CANDIDATE_COUNT = 400;
/** Beyond this number of groups, the tolerance widens steeply. */
const TARGET_GROUP_COUNT = 300;
/** A colour that this sample misses gets its group when the cells are assigned. */
const SEED_SAMPLE_SIZE = 4000;
const CELLS_PER_STEP = 16;

function sortBySize(groups: CellGroup[]): CellGroup[] {
  return groups.sort((first, second) => second.cells.length - first.cells.length);
}

/** Finds the mean appearances that several cells share. */
function* findSeeds(cells: readonly CellSample[], tolerance: Tolerance): Task<CellGroup[]> {
  let groups: CellGroup[] = [];
  let groupIndex = new GroupIndex(groups, tolerance);
  for (let index = 0; index < cells.length; index++) {
    if (index % CELLS_PER_STEP === 0) yield { stage: 'clustering', fraction: index / cells.length };
    const cell = cells[index];
    const { group } = groupIndex.findNearest(cell, 1);
    if (group) {
      group.cells.push(cell);
      const isPowerOfTwo = Number.isInteger(Math.log2(group.cells.length));
      if (isPowerOfTwo) Object.assign(group, averageAppearance(group.cells));
      continue;
    }
    const newGroup = { fill: cell.fill, ink: cell.ink, cells: [cell] };
    groups.push(newGroup);
    groupIndex.addGroup(newGroup);
    if (groups.length > MAX_CANDIDATE_COUNT) {
      // Of equal sizes, the newest stay, because the next cells are their neighbours.
      groups = sortBySize(groups.reverse()).slice(0, MAX_SEED_COUNT);
      groupIndex = new GroupIndex(groups, tolerance);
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
  const groupIndex = new GroupIndex(groups, tolerance);
  for (let index = 0; index < cells.length; index++) {
    if (index % CELLS_PER_STEP === 0) yield { stage: 'clustering', fraction: index / cells.length };
    const cell = cells[index];
    const maxDistance = Math.max(1, (groups.length / TARGET_GROUP_COUNT) ** 4);
    const nearest = groupIndex.findNearest(cell, maxDistance);
    const group = nearest.group ?? { fill: cell.fill, ink: cell.ink, cells: [] };
    if (!nearest.group) {
      groups.push(group);
      groupIndex.addGroup(group);
    }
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
  const seedCells = pickEvenly(cells, SEED_SAMPLE_SIZE);
  const groups = yield* mapProgress(findSeeds(seedCells, tolerance), 'clustering', 0, 0.4);
  yield* mapProgress(assignCells(cells, groups, tolerance), 'clustering', 0.4, 1);
  const usedGroups = groups.filter((group) => group.cells.length > 0);
  for (const group of usedGroups) {
    yield { stage: 'clustering', fraction: 1 };
    Object.assign(group, averageAppearance(group.cells));
  }
  return sortBySize(usedGroups);
}
