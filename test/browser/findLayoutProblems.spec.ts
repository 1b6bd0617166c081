import { findLayoutProblems } from './support/findLayoutProblems';
import { expect, test } from './support/fixtures';

test('the audit detects each kind of problem', async ({ page }) => {
  await page.setContent(`<main>
    <p>Notch</p>
    <p style="width: 20px; overflow: hidden">Clipped</p>
    <p style="width: 20px; overflow-wrap: anywhere">Broken</p>
    <p style="height: 0; margin: 0">Under</p><p style="margin: 0">Over</p>
    <button aria-label="Other" style="width: 40px; height: 40px; font-size: 10px">Go</button>
    <p style="height: 0; margin: 0">Covered</p><input style="height: 60px">
  </main>`);
  const insets = { top: 24, right: 0, bottom: 0, left: 0 };
  expect(await page.evaluate(findLayoutProblems, { minFontSize: 14, insets })).toEqual([
    'Clipped text: Clipped',
    'Word broken across lines: Broken',
    'Text at 10px: Go',
    'Text outside the safe area: Notch',
    'Overlapping text: Under / Over',
    'Target of 40 x 40: Other',
    'Name does not begin with the visible text: Other',
    'Text under a control: Covered',
  ]);
});
