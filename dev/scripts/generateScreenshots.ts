// Writes the README's screenshots, from the demo library.
import type { AppDriver } from '../automation/AppDriver';
import { startPreview } from '../automation/startPreview';
import { createDemoLibrary } from '../library/demoLibrary';

const SETTLE_DURATION_MS = 700;

async function saveScreenshot({ page }: AppDriver, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.screenshot({ path: `docs/screenshots/${name}.png` });
}

async function generateScreenshots(): Promise<void> {
  const { createApp, stopPreview } = await startPreview();
  try {
    const app = await createApp({ colorScheme: 'dark', deviceScaleFactor: 2 });
    await app.openApp(createDemoLibrary());
    await saveScreenshot(app, 'setlists');
    await app.tapButtons(/Friday Gig/);
    await saveScreenshot(app, 'setlist');
    await app.tapButtons('Perform', 'Metronome');
    await saveScreenshot(app, 'perform');
    await app.tapButtons('Exit', 'Exit', 'Start');
    await app.tapScores(5);
    await app.tapButtons('Show hint', 'Metronome');
    await saveScreenshot(app, 'play');

    await app.page.emulateMedia({ colorScheme: 'light' });
    await app.tapScores(2, 4, 4, 5, 3, 5, 4, null, 4, 5);
    await saveScreenshot(app, 'summary');
    await app.openApp(createDemoLibrary());
    await app.tapControl('Today', 'tab');
    await saveScreenshot(app, 'today');
    await app.tapControl('Songs', 'tab');
    await saveScreenshot(app, 'songs');
    await app.tapButtons(/^Harbour Lights Out, Copper Lane/);
    await saveScreenshot(app, 'song');
  } finally {
    await stopPreview();
  }
}

generateScreenshots();
