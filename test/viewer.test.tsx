import { fireEvent, screen } from 'expo-router/testing-library';

import { createTestGrid, createTestProject } from './factories';
import { createCachedAccount, renderApp } from './renderApp';

test('draws the canvas with native views and outlines a highlighted colour', async () => {
  const database = await createCachedAccount();
  const projectId = createTestProject(database, { pattern: createTestGrid(['A1 A1', 'B2 .']) });
  await database.flush();
  await renderApp(`/project/${projectId}/pattern`);
  const layout = { x: 0, y: 0, width: 390, height: 600 };
  await fireEvent(await screen.findByTestId('pattern-viewport'), 'layout', {
    nativeEvent: { layout },
  });

  await fireEvent.press(await screen.findByRole('checkbox', { name: 'B2, 1 left' }));

  expect(screen.getByTestId('highlight-outlines').props.d).toMatch(/^M0 1[^M]+$/);
});
