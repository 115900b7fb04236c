import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, type Route } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/scripts/paths';
import { type Demo, loadDemo } from './demo';
import { test as base } from './fixtures';

const DEMO_LOAD_TIMEOUT_MS = 180_000;
const RENDER_DELAY_MS = 250;
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
];

/** The route handler that holds a screen in each state. */
export const UNLOADED_STATES = {
  loading: () => {},
  error: (route: Route) => route.fulfill({ status: 500 }),
};

export const test = base.extend<object, { demo: Demo }>({
  appUrl: ({ appUrl }, use) => use(`${appUrl}&systemBars`),
  demo: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, use) => use(await loadDemo()),
    { scope: 'worker', timeout: DEMO_LOAD_TIMEOUT_MS },
  ],
});

async function listViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withRules(AXE_RULES)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
  );
}

/** Saves `screenshots/<project>/<name>-{dark,light}.png`, and checks control names and contrast in both themes. */
export async function capture(page: Page, name: string): Promise<void> {
  const outputDirectory = path.join(
    ROOT_DIRECTORY,
    'screenshots',
    test.info().project.name,
  );
  for (const colorScheme of ['dark', 'light'] as const) {
    const fileName = `${name}-${colorScheme}.png`;
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({ path: path.join(outputDirectory, fileName) });
    expect
      .soft(await listViolations(page), `accessibility of ${fileName}`)
      .toEqual([]);
  }
}

export async function captureWithText(
  page: Page,
  text: string,
  name: string,
): Promise<void> {
  await expect(
    page.getByText(text).filter({ visible: true }).first(),
  ).toBeVisible();
  await capture(page, name);
}
