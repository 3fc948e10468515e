import { completeProject } from '@/actions/completion';
import { deleteProject, pauseProject } from '@/actions/projectLifecycle';
import { createProject, saveProjectNotes, updateProject } from '@/actions/projects';
import { updateSettings } from '@/actions/settings';
import { setItemChecked } from '@/actions/shopping';
import { buildStockChanges } from '@/actions/stockChanges';
import { correctTimer, startTimer, stopTimer } from '@/actions/timer';
import { writeWithUndo, type Undo } from '@/actions/undo';
import type { Project } from '@/core/project';
import type { Database } from '@/db/database';
import { selectProjects } from '@/db/selectors/projects';

import type { Random } from '../charts/random';
import { createTestGrid, getColourId } from '../factories';

/** Few colours, so that the devices often change the same one. */
export const COLOUR_IDS = ['A1', 'B2', 'C3'].map((code) => getColourId(code));

type AccountAction = (database: Database, random: Random) => unknown;
type ProjectAction = (database: Database, project: Project, random: Random) => unknown;

const latestUndos = new WeakMap<Database, Undo>();

function createCounts(random: Random, min: number, max: number): Record<string, number> {
  const colourIds = [random.pickItem(COLOUR_IDS), random.pickItem(COLOUR_IDS)];
  return Object.fromEntries(colourIds.map((colourId) => [colourId, random.nextInt(min, max)]));
}

function changeStock(database: Database, random: Random): void {
  const changes = buildStockChanges(database, createCounts(random, -150, 200), 'manual');
  latestUndos.set(database, writeWithUndo(database, changes));
}

function completeWithUsage(database: Database, project: Project, random: Random): void {
  const input = {
    actualUsage: createCounts(random, 1, 200),
    deductsStock: random.nextBoolean(0.9),
  };
  latestUndos.set(database, completeProject(database, project, input));
}

const ACCOUNT_ACTIONS: AccountAction[] = [
  changeStock,
  changeStock,
  changeStock,
  (database) => latestUndos.get(database)?.(),
  (database) => createProject(database, { title: 'New', pattern: createTestGrid(['A1 B2']) }),
  (database) => stopTimer(database),
  (database, random) => setItemChecked(database, random.pickItem(COLOUR_IDS), true),
  (database, random) => updateSettings(database, { defaultLowThreshold: random.nextInt(0, 999) }),
];

const PROJECT_ACTIONS: ProjectAction[] = [
  completeWithUsage,
  completeWithUsage,
  (database, { id }) => startTimer(database, id),
  (database, { id }) => startTimer(database, id),
  (database, { id }) => startTimer(database, id),
  (database, { id }, random) => correctTimer(database, id, random.nextInt(0, 9999)),
  (database, { id }) => pauseProject(database, id),
  (database, { id }) => deleteProject(database, id),
  (database, { id }, random) => updateProject(database, id, { title: `${random.nextInt(0, 999)}` }),
  (database, { id }, random) => saveProjectNotes(database, id, `${random.nextInt(0, 999)}`),
];

export function runRandomAction(database: Database, random: Random): void {
  const projects = selectProjects(database.getTables());
  if (projects.length > 0 && random.nextBoolean(0.5)) {
    random.pickItem(PROJECT_ACTIONS)(database, random.pickItem(projects), random);
  } else {
    random.pickItem(ACCOUNT_ACTIONS)(database, random);
  }
}
