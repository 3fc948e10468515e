import { readdirSync } from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';

import { common } from '@/i18n/locales/en';

import { addTestStock, createTestGrid, createTestProject, getColourId } from './factories';
import { createCachedAccount, renderApp } from './renderApp';

const ACCOUNT_ROUTES = readdirSync('app/(account)', { recursive: true, encoding: 'utf8' })
  .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
  .map((path) => `/${path.replace('(tabs)/', '').replace(/\/?(index)?\.tsx$/, '')}`);

const FAILURE_TITLES = [common.crash.title, common.notFound.title, common.projectDeleted.title];

test.each(ACCOUNT_ROUTES)('renders %s from a cached session', async (route) => {
  const database = await createCachedAccount();
  addTestStock(database, { A1: 1, A2: 500 });
  const projectId = createTestProject(database, { pattern: createTestGrid(['A1 A1', 'B2 .']) });
  await database.flush();
  const colourId = getColourId('A1');
  const path = route.replace('[id]', route.startsWith('/colour') ? colourId : projectId);

  await renderApp(`${path}?colourId=${colourId}`);

  expect(await screen.findAllByRole('heading')).not.toHaveLength(0);
  expect(FAILURE_TITLES.filter((title) => screen.queryByText(title))).toEqual([]);
});

test('shows sign-in without a session', async () => {
  await AsyncStorage.clear();

  const app = await renderApp('/projects');

  await screen.findAllByRole('heading');
  expect(app.getPathname()).toBe('/sign-in');
});

test('shows the not-found screen for an unknown path', async () => {
  await renderApp('/unknown');

  expect(await screen.findByText(common.notFound.title)).toBeOnTheScreen();
});
