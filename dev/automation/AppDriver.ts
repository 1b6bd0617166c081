import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import type { Library } from '../../src/model/library';
import { createDatabaseFile, readBrowserLibrary, writeBrowserDatabase } from './browserDatabase';

type Name = string | RegExp;
type Role = 'button' | 'radio' | 'checkbox' | 'textbox' | 'heading' | 'tab';

export interface TransferredFile {
  name: string;
  buffer: Buffer;
}

/** Operates the browser preview by accessible names, for tests and screenshots. */
export class AppDriver {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  async openApp(library?: Library, path = '/'): Promise<void> {
    if (library) {
      await writeBrowserDatabase(this.page, await createDatabaseFile(library));
    }
    await this.page.goto(path);
    await this.page.getByRole('heading').first().waitFor();
  }

  readLibrary(): Promise<Library> {
    return readBrowserLibrary(this.page);
  }

  getControl(name: Name, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Ignores the screens below the current one, which stay in the DOM. */
  getText(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async waitForTapUnlock(): Promise<void> {
    await this.page.waitForFunction('!document.querySelector("[data-testid=tap-blocker]")');
  }

  async tapControl(name: Name, role: Role = 'button'): Promise<void> {
    await this.waitForTapUnlock();
    await this.getControl(name, role).first().click();
  }

  async tapButtons(...names: Name[]): Promise<void> {
    for (const name of names) {
      await this.tapControl(name);
    }
  }

  /** Taps each score, or Next for null, and waits for the song to change. Requires English. */
  async tapScores(...scores: (number | null)[]): Promise<void> {
    for (const score of scores) {
      const progressText = await this.getText(/^(Song )?\d+ \/ \d+$/).innerText();
      await this.tapControl(score === null ? 'Next' : new RegExp(`^${score}, `));
      await this.getText(progressText).waitFor({ state: 'hidden' });
    }
  }

  enterText(label: string, text: string): Promise<void> {
    return this.getControl(label, 'textbox').fill(text);
  }

  async pickFile(buttonName: Name, file: TransferredFile): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tapControl(buttonName),
    ]);
    await chooser.setFiles({ ...file, mimeType: 'application/octet-stream' });
  }

  async shareFile(buttonName: Name): Promise<TransferredFile> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.tapControl(buttonName),
    ]);
    return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
  }
}
