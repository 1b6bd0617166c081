import { useServices } from '../../contexts/ServicesContext';
import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import type { SharedSetlist } from '../../exchange/write/sharedSetlist';
import { useStepRunner } from './useStepRunner';

export function useShareText(): (setlist: SharedSetlist) => Promise<void> {
  const t = useTranslate();
  const { formatDay } = useFormatters();
  const { fileExchange } = useServices();
  const runWriteSteps = useStepRunner(t('share.preparing'));

  return async function shareText(setlist) {
    const { writeSetlistText } = await import('../../exchange/write/text/writeSetlistText');
    const steps = writeSetlistText(setlist, date => formatDay(date, 'fullDate'));
    const text = await runWriteSteps(steps);
    if (text !== null) {
      await fileExchange.shareText(setlist.name, text);
    }
  };
}
