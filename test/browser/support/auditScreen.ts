import { expect, type Page } from '@playwright/test';

import { DEVICE_PROFILES, emulateDevice } from '../../../dev/automation/emulateDevice';
import { findLayoutProblems } from './findLayoutProblems';

async function findAxeViolations() {
  const { violations } = await window.axe.run(document.querySelector('[role=dialog]') ?? 'main', {
    runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
    // This rule would put a row's decorative initial into its name. findLayoutProblems checks names.
    rules: { 'label-content-name-mismatch': { enabled: false } },
    resultTypes: ['violations'],
  });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
  );
}

async function saveScreenshot(page: Page, name: string) {
  if (process.env.SCREENSHOT_DIRECTORY) {
    await page.screenshot({ path: `${process.env.SCREENSHOT_DIRECTORY}/${name}.png` });
  }
}

/** Polls, because a layout that depends on `onLayout` or an animation can take a few more frames. */
function expectNoProblems(name: string, findProblems: () => Promise<string[]>) {
  const options = { message: name, intervals: [300, 1000, 10_000], timeout: 10_000 };
  return expect.configure({ soft: true }).poll(findProblems, options).toEqual([]);
}

/** Checks the current screen on every device profile, and leaves the last one applied. */
export async function auditGeometry(page: Page, screenName: string, minFontSize: number) {
  for (const [deviceName, profile] of Object.entries(DEVICE_PROFILES)) {
    const name = `${screenName}-${deviceName}`;
    await emulateDevice(page, profile);
    await expectNoProblems(name, () =>
      page.evaluate(findLayoutProblems, { minFontSize, insets: profile.insets }),
    );
    await saveScreenshot(page, name);
  }
}

export async function auditAccessibility(page: Page, screenName: string) {
  for (const colorScheme of ['light', 'dark'] as const) {
    const name = `${screenName}-${colorScheme}`;
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await expectNoProblems(name, () => page.evaluate(findAxeViolations));
    await saveScreenshot(page, name);
  }
}
