import { useServices } from '../../contexts/ServicesContext';
import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { runSteps, runStepsInSlices } from '../../exchange/steps';
import type { SharedSetlist } from '../../exchange/write/sharedSetlist';
import { useProgressDialog } from './useProgressDialog';

/** Up to this many songs, a progress dialog would only flicker. */
const MAX_IMMEDIATE_SONG_COUNT = 300;

export function useShareText(): (setlist: SharedSetlist) => Promise<void> {
  const t = useTranslate();
  const { formatDay } = useFormatters();
  const { fileExchange } = useServices();
  const runWithProgress = useProgressDialog();

  return async function shareText(setlist) {
    const { writeSetlistText } = await import('../../exchange/write/text/writeSetlistText');
    const steps = writeSetlistText(setlist, date => formatDay(date, 'fullDate'));
    const text =
      setlist.songs.length <= MAX_IMMEDIATE_SONG_COUNT
        ? runSteps(steps)
        : await runWithProgress(t('share.preparing'), signal => runStepsInSlices(steps, signal));
    if (text !== null) {
      await fileExchange.shareText(setlist.name, text);
    }
  };
}
