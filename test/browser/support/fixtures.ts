import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from '../../../dev/automation/AppDriver';

/** Every test fails if the page logs a warning or an error. */
export const test = baseTest.extend<{ app: AppDriver }>({
  async app({ page }, runTest) {
    const messages: string[] = [];
    page.on('pageerror', error => messages.push(error.message));
    page.on('console', message => {
      if (['warning', 'error'].includes(message.type())) {
        messages.push(message.text());
      }
    });
    await runTest(new AppDriver(page));
    expect(messages).toEqual([]);
  },
});

export function createTextFile(name: string, ...lines: string[]) {
  return { name, buffer: Buffer.from(lines.join('\n')) };
}

export { expect };
