import { completeProject } from '@/actions/completion';

import { createTestProject, getColourId } from '../factories';
import { createTestAccount, expect, openSignedIn, test } from './fixtures';

test('top colours have equal tracks whatever the width of their codes and counts', async ({
  page,
}) => {
  const actualUsage = { [getColourId('A2')]: 5, [getColourId('80-19001', 'Perler')]: 12_000 };
  const account = await createTestAccount('free', (database) => {
    const id = createTestProject(database, { manualUsage: actualUsage });
    completeProject(database, { id, title: 'Coaster' }, { actualUsage, deductsStock: true });
  });
  await openSignedIn(page, account, '/stats');
  const tracks = page.getByTestId('top-colour-track');
  await expect(tracks).toHaveCount(2);

  const widths = await tracks.evaluateAll((elements) =>
    elements.map(({ clientWidth }) => clientWidth),
  );

  expect(widths[0]).toBeGreaterThan(0);
  expect(widths[1]).toBe(widths[0]);
});
