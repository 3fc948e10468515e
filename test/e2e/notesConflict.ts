import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createTestProject } from '../factories';
import { createTestAccount, openSignedIn } from './fixtures';
import { API_URL } from './servers';

/** Types `notes` offline, lets another device write newer ones, and opens Sync status. */
export async function createNotesConflict(page: Page, t: TFunction, notes: string) {
  const account = await createTestAccount();
  const { database, syncDatabase } = account;
  const projectId = createTestProject(database, { title: 'Autumn fox' });
  await syncDatabase();
  await openSignedIn(page, account, `/project/${projectId}`);
  const notesField = page.getByRole('textbox');
  await notesField.waitFor();

  await page.route(`${API_URL}/sync/**`, (route) => route.abort());
  await Promise.all([page.waitForRequest(`${API_URL}/sync/push`), notesField.fill(notes)]);
  database.write([{ type: 'projectNotes', id: projectId, data: { projectId, notes: 'Newer' } }]);
  await syncDatabase();
  await page.unrouteAll();
  await page.goto('/settings/sync');
  await page.getByText(t('sync.causes.superseded')).waitFor();

  async function pullNotes() {
    await syncDatabase();
    return database.getTables().projectNotes.get(projectId)?.notes;
  }
  return { pullNotes };
}
