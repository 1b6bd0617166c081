import { expect, type Page } from '@playwright/test';

import { findLayoutProblems } from './findLayoutProblems';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 844, height: 390 },
  { width: 820, height: 1180 },
  { width: 390, height: 844 },
];

async function findAxeViolations() {
  const { violations } = await window.axe.run('main', {
    runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
    // This rule would put a row's decorative initial into its name. findLayoutProblems checks names.
    rules: { 'label-content-name-mismatch': { enabled: false } },
    resultTypes: ['violations'],
  });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
  );
}

async function waitForLayout() {
  for (let frameIndex = 0; frameIndex < 3; frameIndex += 1) {
    await new Promise(requestAnimationFrame);
  }
}

/**
 * Checks the current screen at every size in both themes. Saves a screenshot of each when
 * SCREENSHOT_DIRECTORY is set.
 */
export async function auditScreen(page: Page, screenName: string, minFontSize: number) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(waitForLayout);
      const name = `${viewport.width}-${colorScheme}-${screenName}`;
      if (process.env.SCREENSHOT_DIRECTORY) {
        await page.screenshot({ path: `${process.env.SCREENSHOT_DIRECTORY}/${name}.png` });
      }
      expect.soft(await page.evaluate(findLayoutProblems, minFontSize), name).toEqual([]);
      expect.soft(await page.evaluate(findAxeViolations), name).toEqual([]);
    }
  }
}
