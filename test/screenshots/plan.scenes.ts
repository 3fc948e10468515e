import { drawFox } from '../../dev/sampleData/sprites';
import { createTestAccount, openSignedIn } from '../e2e/fixtures';
import { addTestStock, createTestProject, createTestUsage, getColourId } from '../factories';
import { createDemoAccount, defineScreen, defineState } from './defineScene';

defineScreen('plan-check', async (page) => {
  const account = await createDemoAccount();
  await openSignedIn(page, account, `/project/${account.getProjectId()}/plan`);
});

defineScreen('plan-similar', async (page) => {
  const account = await createDemoAccount();
  await openSignedIn(
    page,
    account,
    `/project/${account.getProjectId()}/similar?colourId=${getColourId('A10')}`,
  );
});

defineScreen('plan-swap-all', async (page, t) => {
  const account = await createTestAccount('free', (database) => {
    addTestStock(database, { A4: 500, A7: 500, E2: 500, G7: 500, H2: 500, H7: 500 });
  });
  const projectId = createTestProject(account.database, {
    title: 'Autumn fox',
    pattern: drawFox(),
  });
  await account.syncDatabase();
  await openSignedIn(page, account, `/project/${projectId}/plan`);
  await page.getByRole('button', { name: t('plan.swapAll.title') }).click();
});

for (const [name, routeName] of [
  ['plan-swap', 'plan'],
  ['plan-colour-list', 'colour-list'],
]) {
  defineScreen(name, async (page) => {
    let projectId = '';
    const account = await createTestAccount('free', (database) => {
      projectId = createTestProject(database, {
        title: 'Party favours',
        inPlan: false,
        manualUsage: createTestUsage({ A8: 240, C5: 120 }),
        swaps: [{ fromColourId: getColourId('C5'), toColourId: getColourId('C26'), deltaE: 9.3 }],
      });
    });
    await openSignedIn(page, account, `/project/${projectId}/${routeName}`);
  });
}

defineScreen('shopping-list', async (page) => {
  await openSignedIn(page, await createDemoAccount(), '/shopping');
  await page.getByTestId('shopping-row').first().click();
});

defineState('shopping-low', async (page) => {
  await openSignedIn(page, await createDemoAccount(), '/shopping');
  await page.getByRole('button', { name: /more colours/ }).click();
});

defineState('shopping-empty', async (page) =>
  openSignedIn(page, await createTestAccount(), '/shopping'),
);

defineScreen('shopping-purchase', async (page, t) => {
  await openSignedIn(page, await createDemoAccount(), '/purchase');
  await page.getByRole('button', { name: t('shopping.purchase.roundUp') }).click();
  await page.getByRole('textbox', { name: 'MARD A10' }).fill('100');
});
