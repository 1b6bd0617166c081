import type { ReactNode } from 'react';

import { useTranslate } from '../../contexts/TranslationContext';
import { Column } from '../../theme/layout';
import { Caption } from '../../theme/typography';
import { Notice } from '../layout/Notice';

const MAX_TITLE_COUNT = 3;

/** Warns that a deletion takes the last copies of `songs`. Renders nothing without any. */
export function LastCopiesNotice({ songs }: { songs: readonly { title: string }[] }): ReactNode {
  const t = useTranslate();
  if (songs.length === 0) {
    return null;
  }

  return (
    <Column gap={4}>
      <Notice level="warning" message={t('setlistMenu.lastCopies', { count: songs.length })} />
      {songs.slice(0, MAX_TITLE_COUNT).map((song, index) => (
        <Caption key={index} color="ink" numberOfLines={1}>
          {`• ${song.title}`}
        </Caption>
      ))}
      {songs.length > MAX_TITLE_COUNT && <Caption>…</Caption>}
    </Column>
  );
}
