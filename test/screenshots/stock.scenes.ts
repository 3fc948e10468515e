import { addCustomColour } from '@/actions/customColours';

import { chooseFile } from '../e2e/files';
import { createTestAccount, openSignedIn } from '../e2e/fixtures';
import { getColourId } from '../factories';
import { createDemoAccount, defineScreen, defineState } from './defineScene';

defineState('stock-empty', async (page) => openSignedIn(page, await createTestAccount()));

defineScreen('stock-list', async (page) => openSignedIn(page, await createDemoAccount()));

defineScreen('stock-grid', async (page, t) => {
  await openSignedIn(page, await createDemoAccount());
  await page.getByRole('button', { name: t('stock.view.showGrid') }).click();
});

defineState('stock-search', async (page, t) => {
  await openSignedIn(page, await createDemoAccount());
  await page.getByRole('textbox', { name: t('colours.searchPlaceholder') }).fill('peach');
});

defineState('stock-menu', async (page, t) => {
  await openSignedIn(page, await createDemoAccount());
  await page.getByRole('button', { name: t('stock.menu.title') }).click();
});

defineScreen('stock-catalogue', async (page) => {
  await openSignedIn(page, await createTestAccount(), '/stock/add');
  await page.getByRole('checkbox', { name: '96', exact: true }).click();
});

defineState('stock-amount', async (page, t) => {
  await openSignedIn(page, await createTestAccount(), '/stock/add?brand=Perler');
  await page.getByRole('checkbox', { name: t('stock.catalogue.selectAll') }).click();
  await page.getByRole('button', { name: t('stock.catalogue.continue', { count: 103 }) }).click();
  await page.getByRole('radio', { name: t('stock.amount.units.grams') }).click();
});

defineScreen('stock-colour', async (page) =>
  openSignedIn(page, await createDemoAccount(), `/colour/${getColourId('A10')}`),
);

defineScreen('stock-colour-edit', async (page) => {
  let colourId = '';
  const account = await createTestAccount('free', (database) => {
    const data = {
      brand: 'Nabbi',
      code: '21',
      name: 'Sea glass',
      hex: '#5FC7B5',
      beadSizeMm: 5,
      hidden: false,
    };
    colourId = addCustomColour(database, { ...data, surfaceFinish: 'pearl' }, 0);
  });
  await openSignedIn(page, account, `/colour/${colourId}/edit`);
});

defineState('stock-colour-invalid', async (page, t) => {
  await openSignedIn(page, await createTestAccount(), '/colour/new');
  await page.getByRole('button', { name: t('common.save') }).click();
});

defineState('stock-colour-sample', async (page, t) => {
  await openSignedIn(page, await createTestAccount(), '/colour/new');
  await page.getByRole('button', { name: t('stock.form.sample') }).click();
  await chooseFile(page, t('images.sources.file'), 'assets/icon.png');
  await page.getByLabel(t('stock.sample.photo')).click({ position: { x: 130, y: 130 } });
});

defineScreen('stock-import', async (page, t) => {
  await openSignedIn(page, await createDemoAccount(), '/stock/import');
  await page
    .getByRole('textbox', { name: t('stockImport.text') })
    .fill('A10 2 bags\nK77 40\nd06 15g\nHama H18 x 500');
});

defineScreen('stock-bags', async (page) =>
  openSignedIn(page, await createDemoAccount(), '/settings/bags'),
);
