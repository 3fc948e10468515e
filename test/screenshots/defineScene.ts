import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Tier } from '@/core/entitlement';
import { selectProjects } from '@/db/selectors/projects';
import { findSupportedLanguage, i18n } from '@/i18n';

import { seedDemoAccount } from '../../dev/sampleData/demoAccount';
import { createTestAccount, expect, test } from '../e2e/fixtures';

/** Lets entering animations end. */
const SETTLE_DELAY_MS = 500;

/** Brings the page to the state to capture. `t` translates into the page's language. */
type OpenScene = (page: Page, t: TFunction) => Promise<unknown>;

/** Content mounts in several renders, so this waits until the element count stays the same. */
async function waitUntilSettled(page: Page): Promise<void> {
  const previousCount = await page.locator('*').count();
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.evaluate(
    () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 5000 })),
  );
  if ((await page.locator('*').count()) !== previousCount) await waitUntilSettled(page);
}

function registerScene(name: string, tag: string[], openScene: OpenScene) {
  test(name, { tag }, async ({ page, locale }, { project }) => {
    await openScene(page, i18n.getFixedT(findSupportedLanguage([locale?.slice(0, 2) ?? null])));
    await page.getByRole('heading').first().waitFor();
    await waitUntilSettled(page);
    await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });

    const { violations } = await new AxeBuilder({ page }).analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
    expect(seriousViolations).toEqual([]);
  });
}

/** A screen's full state, captured in every colour scheme, language and width. */
export function defineScreen(name: string, openScene: OpenScene) {
  registerScene(name, ['@full'], openScene);
}

/** Any other state, captured in light English at 390 pt. */
export function defineState(name: string, openScene: OpenScene) {
  registerScene(name, [], openScene);
}

export async function createDemoAccount(tier: Tier = 'svip') {
  const account = await createTestAccount(tier, seedDemoAccount);
  function getProjectId(title = 'Autumn fox') {
    const project = selectProjects(account.database.getTables()).find(
      (item) => item.title === title,
    );
    if (!project) throw new Error(`the demo account has no project titled ${title}`);
    return project.id;
  }
  return { ...account, getProjectId };
}
