import type { ReactNode } from 'react';

import { Section } from '../../components/layout/Section';
import { ScoreDot } from '../../components/song/ScoreDot';
import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { useLiveQuery } from '../../queries/useLiveQuery';
import { WrappingRow } from '../../theme/layout';
import { Caption } from '../../theme/typography';

const MAX_ENTRY_COUNT = 7;

export function SongHistory({ songId }: { songId: string }): ReactNode {
  const t = useTranslate();
  const { formatDate } = useFormatters();
  const entries = useLiveQuery(
    store => store.listRecentEntries(songId, MAX_ENTRY_COUNT).reverse(),
    [songId],
  );
  const latestEntry = entries.at(-1);

  return (
    <Section title={t('songEditor.recentScores')}>
      {latestEntry ? (
        <>
          <WrappingRow
            accessible
            role="img"
            aria-label={entries.map(entry => entry.score).join(', ')}
          >
            {entries.map(entry => (
              <ScoreDot key={entry.sessionId} score={entry.score} />
            ))}
          </WrappingRow>
          <Caption>{t('songEditor.lastPlayed', { date: formatDate(latestEntry.at) })}</Caption>
        </>
      ) : (
        <Caption>{t('songEditor.neverPlayed')}</Caption>
      )}
    </Section>
  );
}
