import type { Page } from '@playwright/test';
import { isEqual, range } from 'es-toolkit';

import { updatePatternProgress } from '@/actions/patternProgress';
import type { Tier } from '@/core/entitlement';
import type { Point } from '@/core/homography';
import type { CellGrid } from '@/core/pattern';
import type { PatternProgressData } from '@/core/records';

import { addEditableProject } from '../createTestEditor';
import { createTestAccount, expect, openSignedIn } from './fixtures';

/** Longer than the delay after which the canvas is redrawn. */
const REST_INTERVAL_MS = 250;

export async function openViewer(
  page: Page,
  grid: CellGrid,
  progress: Partial<PatternProgressData> = {},
  tier: Tier = 'vip',
) {
  const account = await createTestAccount(tier);
  const project = addEditableProject(account.database, grid);
  updatePatternProgress(account.database, project.patternId, progress);
  await account.syncDatabase();
  await openSignedIn(page, account, `/project/${project.projectId}/pattern`);
  await page.getByTestId('pattern-canvas').waitFor({ timeout: 60_000 });

  /** Returns the project as the server has it. */
  async function pullProject() {
    await account.syncDatabase();
    return project.getProject();
  }
  return { ...account, ...project, pullProject };
}

export async function getElementCentre(page: Page, testId: string): Promise<Point> {
  const box = await page.getByTestId(testId).boundingBox();
  if (!box) throw new Error(`the element with test id ${testId} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Returns the centre of the current cell once the canvas has stopped moving. */
export async function waitForCurrentCell(page: Page): Promise<Point> {
  let centre = { x: NaN, y: NaN };
  async function hasStopped() {
    const previousCentre = centre;
    centre = await getElementCentre(page, 'current-cell');
    return isEqual(centre, previousCentre);
  }
  await expect.poll(hasStopped, { intervals: [REST_INTERVAL_MS] }).toBe(true);
  return centre;
}

export const translatePoint = ({ x, y }: Point, deltaX: number, deltaY = 0) => ({
  x: x + deltaX,
  y: y + deltaY,
});

/** Playwright's own touchscreen can only tap. */
export async function createTouchscreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  const pressPointers = (points: Point[]) => dispatchTouch('touchStart', points);
  const releasePointers = () => dispatchTouch('touchEnd', []);

  async function movePointers(starts: Point[], ends: Point[], stepCount = 10) {
    for (const step of range(1, stepCount + 1)) {
      const fraction = step / stepCount;
      const points = starts.map((start, id) =>
        translatePoint(start, (ends[id].x - start.x) * fraction, (ends[id].y - start.y) * fraction),
      );
      await dispatchTouch('touchMove', points);
    }
  }

  async function dragPointers(starts: Point[], ends: Point[]) {
    await pressPointers(starts);
    await movePointers(starts, ends);
    await releasePointers();
  }

  /** The spans are the distances between the two pointers. */
  function pinchAround(centre: Point, startSpan: number, endSpan: number) {
    const getPoints = (span: number) => [
      translatePoint(centre, -span / 2),
      translatePoint(centre, span / 2),
    ];
    return dragPointers(getPoints(startSpan), getPoints(endSpan));
  }

  return { pressPointers, movePointers, releasePointers, dragPointers, pinchAround };
}
