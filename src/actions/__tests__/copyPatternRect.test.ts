import { createRectangleCorners } from '@/core/homography';
import { selectProject } from '@/db/selectors/projects';
import { createTestEditor } from '@test/createTestEditor';
import { createTestGrid, getColourId } from '@test/factories';

import { copyPatternRect } from '../copyPatternRect';

async function copyRightHalf() {
  const { database, getProject, swapShownColour } = await createTestEditor({
    ...createTestGrid(['A1 A1 B2 .', 'A1 A1 C5 C5']),
    sourceImageKey: 'key',
    sourceCorners: createRectangleCorners(0.25, 0, 0.75, 0.5),
  });
  swapShownColour(getColourId('A1'), getColourId('A2'));
  swapShownColour(getColourId('B2'), getColourId('B3'));
  const copyId = copyPatternRect(
    database,
    getProject(),
    { col: 2, row: 0, cols: 2, rows: 2 },
    'Copy',
  );
  return selectProject(database.getTables(), copyId);
}

test('copies the cells with only their own colours', async () => {
  expect((await copyRightHalf())?.pattern).toMatchObject(createTestGrid(['B2 .', 'C5 C5']));
});

test('keeps the swaps of the copied colours', async () => {
  const copy = await copyRightHalf();

  expect(copy?.swaps).toMatchObject([{ projectId: copy?.id, toColourId: getColourId('B3') }]);
});

test('keeps its part of the source image', async () => {
  expect((await copyRightHalf())?.pattern).toMatchObject({
    sourceImageKey: 'key',
    sourceCorners: createRectangleCorners(0.5, 0, 0.75, 0.5),
  });
});
