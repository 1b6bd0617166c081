import type { ReactNode } from 'react';

import { useTranslate } from '../../contexts/TranslationContext';
import { joinLabels } from '../../locales/formatters';
import { Notice } from '../layout/Notice';

const MAX_TITLE_COUNT = 3;

/** Warns that a deletion takes the last copies of `songs`. Renders nothing without any. */
export function LastCopiesNotice({ songs }: { songs: readonly { title: string }[] }): ReactNode {
  const t = useTranslate();
  const count = songs.length;
  const titles = joinLabels(
    ...songs.slice(0, MAX_TITLE_COUNT).map(song => song.title),
    count > MAX_TITLE_COUNT && '…',
  );

  return (
    count > 0 && <Notice level="warning" message={t('setlistMenu.lastCopies', { count, titles })} />
  );
}
