import { buildLibrary } from '../../dev/library/buildLibrary';
import { FRIDAY_GIG } from '../support/sampleSetlists';
import { expect, test } from './support/fixtures';

test('each Save scrolls the first error into view', async ({ app }) => {
  await app.openApp(buildLibrary([FRIDAY_GIG]));
  await app.tapButtons(/^Friday Gig/, /^Blue Road/);
  await app.enterText('Notes', 'x'.repeat(4500));
  const notesError = app.getText('Use at most 4,000 characters (now 4,500)');

  await app.tapButtons('Save');
  await expect(notesError).toBeInViewport({ ratio: 1 });

  await app.getControl('Title', 'textbox').scrollIntoViewIfNeeded();
  await expect(notesError).not.toBeInViewport();
  await app.tapButtons('Save');
  await expect(notesError).toBeInViewport({ ratio: 1 });
});
