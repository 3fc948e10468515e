import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { addCustomColour } from '@/actions/customColours';
import { changeStockCounts } from '@/actions/stock';
import { derivePlacedRowId } from '@/core/recordIds';

import { addTestStock, createTestGrid, createTestProject, getColourId } from '../factories';
import { getButton, typeCount } from './controls';
import { chooseFile, downloadFile } from './files';
import { createTestAccount, expect, openSignedIn, test } from './fixtures';

const CUSTOM_COLOUR = {
  brand: 'Corner Shop',
  code: 'K1',
  name: 'Moss',
  hex: '#55AA77',
  surfaceFinish: 'solid',
  beadSizeMm: 5,
  hidden: false,
} as const;

test(
  'setting a count in an empty stock lists it and logs a manual change',
  { tag: '@acceptance' },
  async ({ page }) => {
    const account = await createTestAccount();
    await openSignedIn(page, account);
    await expect(page.getByText('Set counts for your colours')).toBeVisible();

    await page.getByRole('textbox', { name: 'Code or name' }).fill('a01');
    await getButton(page, /^A1 MARD/).click();
    await typeCount(page, '500');
    await expect(page.getByTestId('history-row')).toHaveText(/Manual change.*\+500/);
    await getButton(page, 'Back').click();
    await getButton(page, 'Clear').click();

    await expect(page.getByTestId('stock-row')).toHaveText([/^A1MARD.*500$/]);
    await expect
      .poll(async () => {
        await account.syncDatabase();
        return [...account.database.getTables().stockChange.values()];
      })
      .toMatchObject([{ colourId: getColourId('A1'), delta: 500, reason: 'manual' }]);
  },
);

test(
  'a 221-colour kit is in stock within five taps, and one undo removes it',
  { tag: '@acceptance' },
  async ({ page }) => {
    await openSignedIn(page, await createTestAccount());

    await getButton(page, 'Start from catalogue').click();
    await page.getByRole('checkbox', { name: '221', exact: true }).click();
    await getButton(page, 'Continue with 221 colours').click();
    await getButton(page, 'Add to stock').click();
    await expect(page.getByText('221 colours · 221,000 beads')).toBeVisible();

    await getButton(page, 'Undo').click();
    await expect(page.getByText('Set counts for your colours')).toBeVisible();
  },
);

test('restocks the swatches of a series by weight', async ({ page }) => {
  const account = await createTestAccount('free', (database) =>
    addTestStock(database, { A2: 10, A10: 20, B1: 30 }),
  );
  await openSignedIn(page, account);

  await getButton(page, 'Show as swatches').click();
  await getButton(page, /^Select A /).click();
  await getButton(page, 'Continue with 2 colours').click();
  await page.getByRole('radio', { name: 'Grams' }).click();
  await page.getByRole('textbox', { name: 'Amount of each colour' }).fill('2.5');
  await getButton(page, 'Add to stock').click();

  await expect(getButton(page, /^[AB]\d+, /)).toHaveText([
    /^A2\s*260$/,
    /^A10\s*270$/,
    /^B1\s*30$/,
  ]);
});

test('holding plus writes one change when it ends', async ({ page }) => {
  await openSignedIn(page, await createTestAccount(), `/colour/${getColourId('A1')}`);

  await getButton(page, 'Increase Count').hover();
  await page.mouse.down();
  await expect(getButton(page, /^Count: [\d,]{2,}/)).toBeVisible();
  await expect(page.getByTestId('history-row')).toHaveCount(0);
  await page.mouse.up();

  await expect(page.getByTestId('history-row')).toHaveText([/\+[\d,]{2,}/]);
});

test('a typed count offers to add the beads that are placed', async ({ page }) => {
  const account = await createTestAccount('free', (database) => {
    addTestStock(database, { A1: 100 });
    createTestProject(database, { pattern: createTestGrid(['A1 A1 A1']) });
    const [patternId] = database.getTables().pattern.keys();
    const data = { patternId, row: 0, placedCols: [0, 1] };
    database.write([{ type: 'placedRow', id: derivePlacedRowId(patternId, 0), data }]);
  });
  await openSignedIn(page, account, `/colour/${getColourId('A1')}`);

  await typeCount(page, '80');
  await getButton(page, 'Add them: 82').click();

  await expect(getButton(page, 'Count: 82')).toBeVisible();
  await expect(page.getByTestId('history-row')).toHaveCount(2);
});

test('a search offers other brands only when the own brand has no match', async ({ page }) => {
  const account = await createTestAccount('free', (database) =>
    changeStockCounts(database, { [getColourId('19001', 'Perler')]: 900 }, 'add'),
  );
  await openSignedIn(page, account);

  await page.getByRole('textbox', { name: 'Code or name' }).fill('purple');
  await expect(getButton(page, /Perler · Purple/)).toBeVisible();
  await expect(page.getByText('MARD')).toHaveCount(0);

  await page.getByRole('textbox', { name: 'Code or name' }).fill('zg3');
  await expect(getButton(page, /^ZG3 MARD/)).toBeVisible();
});

test('adds a colour sampled from a photo, after rejecting a duplicate code', async ({ page }) => {
  const buffer = await sharp({
    create: { width: 200, height: 200, channels: 3, background: '#CC2200' },
  })
    .extend({ left: 100, background: '#2266AA' })
    .png()
    .toBuffer();
  await openSignedIn(page, await createTestAccount(), '/colour/new');

  await getButton(page, 'Pick from a photo').click();
  await chooseFile(page, /file/i, { name: 'beads.png', mimeType: 'image/png', buffer });
  await page.getByLabel('Photo to pick a colour from').click({ position: { x: 30, y: 60 } });
  await getButton(page, 'Use this colour').click();
  await page.getByRole('textbox', { name: 'Brand' }).fill('mard');
  await page.getByRole('textbox', { name: 'Code', exact: true }).fill('a01');
  await getButton(page, 'Save').click();
  await expect(page.getByText('MARD A1 already exists')).toBeVisible();

  await page.getByRole('textbox', { name: 'Code', exact: true }).fill('K1');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'MARD K1', exact: true })).toBeVisible();
  await expect(page.getByText('#2266AA')).toBeVisible();
});

test('edits and deletes an unused custom colour', async ({ page }) => {
  await openSignedIn(
    page,
    await createTestAccount('free', (database) => addCustomColour(database, CUSTOM_COLOUR, 40)),
  );

  await getButton(page, /^K1/).click();
  await getButton(page, 'More options').click();
  await getButton(page, 'Edit colour').click();
  await page.getByRole('textbox', { name: 'Code', exact: true }).fill('K2');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Corner Shop K2' })).toBeVisible();
  await expect(getButton(page, 'Count: 40')).toBeVisible();

  await getButton(page, 'More options').click();
  await getButton(page, 'Delete colour').click();
  await expect(page.getByText('Set counts for your colours')).toBeVisible();
});

test('the refusal to delete a colour names the projects that use it', async ({ page }) => {
  const account = await createTestAccount('free', (database) => {
    const colourId = addCustomColour(database, CUSTOM_COLOUR, 40);
    createTestProject(database, { title: 'Fern coaster', manualUsage: { [colourId]: 5 } });
  });
  await openSignedIn(page, account);

  await getButton(page, /^K1/).click();
  await getButton(page, 'More options').click();
  await getButton(page, 'Delete colour').click();

  await expect(page.getByText(/cannot be deleted/)).toContainText('Fern coaster');
});

test('imports a CSV file after a preview, and exports the result', async ({ page }) => {
  const buffer = Buffer.from('Code;Count;Hex\nc03;2.400;\nC4;some;\nK1;5 g;#55AA77');
  await openSignedIn(
    page,
    await createTestAccount('free', (database) => addTestStock(database, { C3: 10 })),
    '/stock/import',
  );

  await chooseFile(page, /^Choose CSV/, { name: 'drawer.csv', mimeType: 'text/csv', buffer });
  await expect(page.getByTestId('list-problem')).toHaveText(/Line 3.*“some” is not an amount/);
  await page.getByRole('radio', { name: 'Set the count' }).click();
  await getButton(page, 'Import 2 colours').click();
  await expect(page.getByText('2 colours · 2,900 beads')).toBeVisible();

  await getButton(page, 'Add beads').click();
  const { path } = await downloadFile(page, /^Export stock/);
  expect(await readFile(path, 'utf8')).toContain(
    'MARD,C3,,2400,#A0E2FB,solid,2.6\r\nMARD,K1,,500,#55AA77,solid,2.6',
  );
});

test('offers the catalogue above custom colours until one colour is stocked', async ({ page }) => {
  const account = await createTestAccount('free', (database) =>
    addCustomColour(database, CUSTOM_COLOUR, 0),
  );
  await openSignedIn(page, account);
  await expect(page.getByTestId('stock-row')).toHaveText([/^K1/]);

  await getButton(page, 'Start from catalogue').click();

  await expect(page.getByRole('checkbox', { name: '221', exact: true })).toBeVisible();
});

test('the colour picker opens on an owned brand, and searches and filters all of them', async ({
  page,
}) => {
  const account = await createTestAccount();
  const { database } = account;
  addCustomColour(database, CUSTOM_COLOUR, 30);
  const counts = { [getColourId('80-19001', 'Perler')]: 5, [getColourId('80-15181', 'Perler')]: 5 };
  changeStockCounts(database, counts, 'add');
  const projectId = createTestProject(database);
  await account.syncDatabase();
  await openSignedIn(page, account, `/project/${projectId}/complete`);
  await getButton(page, /^Add .*colour/).click();
  const picker = page.getByRole('dialog');
  await expect(picker.getByRole('checkbox')).toContainText([
    'In stock',
    'Perler',
    'Corner Shop',
    'MARD',
  ]);
  await expect(picker.getByRole('checkbox', { name: 'Perler' })).toBeChecked();

  await picker.getByPlaceholder('Code or name').fill('K1');
  await expect(picker.getByText('Corner Shop · Moss')).toBeVisible();

  await picker.getByPlaceholder('Code or name').clear();
  await picker.getByRole('checkbox', { name: 'In stock' }).click();
  await expect(picker.getByText(/^Perler · /)).toHaveCount(2);
  await expect(picker.getByText('Corner Shop · Moss')).toBeVisible();
});

test('changing the brand clears a duplicate code error', async ({ page }) => {
  await openSignedIn(page, await createTestAccount(), '/colour/new?code=A1');
  await page.getByRole('textbox', { name: 'Hex value' }).fill('#112233');
  await page.getByRole('textbox', { name: 'Brand' }).fill('MARD');
  await getButton(page, 'Save').click();
  await expect(page.getByText('MARD A1 already exists')).toBeVisible();

  await page.getByRole('textbox', { name: 'Brand' }).fill('Pyssla');

  await expect(page.getByText('MARD A1 already exists')).toBeHidden();
});
