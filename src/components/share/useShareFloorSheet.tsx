import { useServices } from '../../contexts/ServicesContext';
import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import type { SharedSetlist } from '../../exchange/write/sharedSetlist';
import { BodyText } from '../../theme/typography';
import { useDialogs } from '../dialogs/useDialogs';
import { useCancellableTask } from './useCancellableTask';

const MAX_LISTED_TEXT_COUNT = 100;

export function useShareFloorSheet(): (setlist: SharedSetlist) => Promise<void> {
  const t = useTranslate();
  const { formatDay } = useFormatters();
  const { fileExchange, device, readFontFile } = useServices();
  const { askQuestion } = useDialogs();
  const runCancellableTask = useCancellableTask();

  function confirmBlanks(texts: readonly string[]): Promise<true | null> {
    const lines = texts
      .slice(0, MAX_LISTED_TEXT_COUNT)
      .concat(texts.length > MAX_LISTED_TEXT_COUNT ? '…' : []);
    return askQuestion<true>({
      title: t('share.unprintable.title'),
      message: t('share.unprintable.message'),
      details: <BodyText weight="medium">{lines.join('\n')}</BodyText>,
      answers: [{ value: true, label: t('share.unprintable.confirm'), variant: 'filled' }],
    });
  }

  return async function shareFloorSheet(setlist) {
    const sheet = await runCancellableTask(t('share.preparing'), async signal => {
      const { writeFloorSheet } = await import('../../exchange/write/pdf/writeFloorSheet');
      const regionCode = device.getRegionCode();
      return writeFloorSheet(setlist, { t, formatDay, readFontFile, regionCode, signal });
    });
    if (
      sheet &&
      (sheet.unprintableTexts.length === 0 || (await confirmBlanks(sheet.unprintableTexts)))
    ) {
      await fileExchange.shareFile('pdf', sheet.file);
    }
  };
}
