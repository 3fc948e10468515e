import { DEFAULT_CATALOGUE } from '@/core/catalogue';
import { parseColourList } from '@/core/colourList/parseColourList';
import { DEFAULT_SETTINGS } from '@/core/settings';
import {
  createTestDatabase,
  createTestProject,
  createTestUsage,
  getColourId,
  getProject,
} from '@test/factories';

import { updateColourListProject } from '../colourLists';

test('removing a colour from a colour list removes its swap', async () => {
  const database = await createTestDatabase();
  const swaps = [{ fromColourId: getColourId('A1'), toColourId: getColourId('A2'), deltaE: 1 }];
  const projectId = createTestProject(database, { manualUsage: createTestUsage({ A1: 5 }), swaps });
  const list = parseColourList('B1 7', {
    colours: DEFAULT_CATALOGUE.colours,
    defaultBrand: 'MARD',
    settings: DEFAULT_SETTINGS,
  });

  updateColourListProject(database, getProject(database, projectId), 'Star', list);

  expect(getProject(database, projectId)).toMatchObject({
    title: 'Star',
    swaps: [],
    plannedUsage: createTestUsage({ B1: 7 }),
  });
});
