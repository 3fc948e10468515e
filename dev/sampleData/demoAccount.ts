import { subDays } from 'date-fns/subDays';
import { subSeconds } from 'date-fns/subSeconds';
import { mapValues, range } from 'es-toolkit';

import { createProject, updateProject } from '@/actions/projects';
import { buildStockChanges } from '@/actions/stockChanges';
import mardKits from '@/core/catalogue/data/mardKits.json';
import { countCells, EMPTY_CELL, type CellGrid } from '@/core/pattern';
import { derivePlacedRowId } from '@/core/recordIds';
import { sumUsages } from '@/core/usage';
import type { Database } from '@/db/database';
import { selectStockCounts } from '@/db/selectors/stock';

import { getColourId } from './drawing';
import { drawMandala, drawMountainLake, drawPlanet, drawWatermelon } from './scenes';
import { drawCactus, drawFox, drawStrawberry, drawToadstool } from './sprites';

const SECONDS_PER_BEAD = 11;
const COMPLETION_AGES_IN_DAYS = [
  205, 181, 160, 133, 118, 96, 82, 67, 51, 44, 36, 27, 22, 18, 13, 9, 5, 2,
];
const FAVOURITE_CODES = ['A8', 'F2', 'H2', 'H7'];
/** Counts that leave the active projects a few colours short. */
const RECOUNTS = { A10: 90, D6: 45, F14: 0, B6: 70, C3: 85, E5: 30 };

const COMPLETED_DESIGNS = [
  { titles: ['Strawberry keyring', 'Strawberry magnet', 'Jam jar tag'], draw: drawStrawberry },
  { titles: ['Mandala coaster', 'Coaster for Mum', 'Window mandala'], draw: drawMandala },
  { titles: ['Desk cactus', 'Cactus badge', 'Plant marker'], draw: drawCactus },
  { titles: ['Watermelon slice', 'Picnic clip', 'Melon bookmark'], draw: drawWatermelon },
  { titles: ['First toadstool', 'Toadstool magnet', 'Fairy door sign'], draw: drawToadstool },
  { titles: ['Planet for Sam', 'Space mobile', 'Planet bag charm'], draw: drawPlanet },
];

const ACTIVE_DESIGNS = [
  { title: 'Mountain lake', draw: drawMountainLake, ageInDays: 16, placedRowCount: 4 },
  { title: 'Ringed planet', draw: drawPlanet, ageInDays: 7, placedRowCount: 0 },
  { title: 'Toadstool coaster', draw: drawToadstool, ageInDays: 4, placedRowCount: 18 },
  { title: 'Autumn fox', draw: drawFox, ageInDays: 1, placedRowCount: 14 },
];

function withClockSetBack(database: Database, dayCount: number): Database {
  return { ...database, getNow: () => subDays(database.getNow(), dayCount) };
}

function addTimerRun(database: Database, projectId: string, cells: readonly number[]): void {
  const seconds = cells.filter((cell) => cell !== EMPTY_CELL).length * SECONDS_PER_BEAD;
  const stoppedAt = database.getNow().toISOString();
  const startedAt = subSeconds(stoppedAt, seconds).toISOString();
  const data = { projectId, startedAt, stoppedAt, addedSeconds: 0 };
  database.write([{ type: 'timerRun', id: database.createId(), data }]);
}

function addCompletedProject(database: Database, title: string, pattern: CellGrid): void {
  const projectId = createProject(withClockSetBack(database, 1), { title, pattern });
  addTimerRun(database, projectId, pattern.cells);
  const completedAt = database.getNow().toISOString();
  const data = {
    projectId,
    projectTitle: title,
    actualUsage: countCells(pattern),
    completedAt,
    deductsStock: true,
  };
  database.write([{ type: 'completion', id: projectId, data }]);
}

function addActiveProject(
  database: Database,
  title: string,
  pattern: CellGrid,
  placedRowCount: number,
): void {
  const notes = 'Iron the back only, to keep the holes open.';
  const projectId = createProject(database, { title, pattern, notes });
  const patternId = database.getTables().project.get(projectId)?.patternId;
  if (!patternId || placedRowCount === 0) return;
  addTimerRun(database, projectId, pattern.cells.slice(0, placedRowCount * pattern.cols));
  for (const row of range(placedRowCount)) {
    const placedCols = range(pattern.cols).filter(
      (col) => pattern.cells[row * pattern.cols + col] !== EMPTY_CELL,
    );
    database.write([
      {
        type: 'placedRow',
        id: derivePlacedRowId(patternId, row),
        data: { patternId, row, placedCols },
      },
    ]);
  }
}

function addInitialStock(database: Database): void {
  const designUsage = sumUsages(
    [...COMPLETED_DESIGNS, ...ACTIVE_DESIGNS].map(({ draw }) => countCells(draw())),
  );
  const kitCounts = Object.fromEntries(
    mardKits[96].split(' ').map((code) => [getColourId(code), 500]),
  );
  const bagCounts = mapValues(designUsage, (count) => Math.ceil(count / 300) * 1000);
  database.write(buildStockChanges(withClockSetBack(database, 230), kitCounts, 'import'));
  database.write(buildStockChanges(withClockSetBack(database, 210), bagCounts, 'purchase'));
  for (const colourId of FAVOURITE_CODES.map((code) => getColourId(code))) {
    database.write([
      { type: 'stockItem', id: colourId, data: { colourId, lowThreshold: null, favourite: true } },
    ]);
  }
}

/** Writes a kit, seven months of finished projects, and several unfinished ones. */
export function seedDemoAccount(database: Database): void {
  addInitialStock(database);
  COMPLETION_AGES_IN_DAYS.forEach((ageInDays, index) => {
    const { titles, draw } = COMPLETED_DESIGNS[index % COMPLETED_DESIGNS.length];
    const title = titles[Math.floor(index / COMPLETED_DESIGNS.length)];
    addCompletedProject(withClockSetBack(database, ageInDays), title, draw());
  });
  for (const { title, draw, ageInDays, placedRowCount } of ACTIVE_DESIGNS) {
    addActiveProject(withClockSetBack(database, ageInDays), title, draw(), placedRowCount);
  }
  const pausedProject = { title: 'Mandala trivet', pattern: drawMandala(), inPlan: false };
  updateProject(database, createProject(withClockSetBack(database, 40), pausedProject), {
    paused: true,
  });
  for (const [code, count] of Object.entries(RECOUNTS)) {
    const colourId = getColourId(code);
    const delta = count - (selectStockCounts(database.getTables())[colourId] ?? 0);
    database.write(buildStockChanges(database, { [colourId]: delta }, 'manual'));
  }
}
