import type { ReactNode } from 'react';
import { SectionList, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { LIST_BATCHING } from '../../components/layout/listBatching';
import { ListSectionTitle } from '../../components/layout/Section';
import { useListRowStyle } from '../../components/layout/useListRowStyle';
import { ResultCard } from '../../components/practice/ResultCard';
import { SectionHeading } from '../../components/setlist/SectionHeading';
import { useTranslate } from '../../contexts/TranslationContext';
import { formatDuration } from '../../locales/formatDuration';
import { joinDetails } from '../../locales/formatters';
import { listPerformedSections } from '../../model/performanceSummary';
import type { SessionOverview } from '../../model/sessionOverview';
import { useCompletedEntries, useSessionPlayTimes } from '../../queries/useSessionSummary';
import { Fill, PaddedColumn } from '../../theme/layout';
import { Caption, RowTitle } from '../../theme/typography';
import { SessionCounts } from './SessionCounts';

const ORDINAL_WIDTH = 22;

/** A skipped song has no `ordinal`. */
function PerformedRow({ title, ordinal }: { title: string; ordinal?: number }): ReactNode {
  const minWidth = ORDINAL_WIDTH * useTheme().fontScale;
  const rowStyle = useListRowStyle();

  return (
    <View accessible style={rowStyle}>
      {ordinal !== undefined && (
        <Caption align="center" style={{ minWidth }}>
          {ordinal}
        </Caption>
      )}
      <Fill>
        <RowTitle numberOfLines={1} color={ordinal === undefined ? 'muted' : 'ink'}>
          {title}
        </RowTitle>
      </Fill>
    </View>
  );
}

/** What a performance played, by section, followed by the songs that it skipped. */
export function PerformanceList({ session }: { session: SessionOverview }): ReactNode {
  const t = useTranslate();
  const entries = useCompletedEntries(session.id);
  const performedSections = listPerformedSections(entries, useSessionPlayTimes(session.id));
  const skippedEntries = entries.filter(entry => entry.outcome === 'skipped');
  const ordinals = new Map(
    performedSections
      .flatMap(section => section.entries)
      .map((entry, index) => [entry.songId, index + 1]),
  );

  const sections = performedSections.map(section => ({
    key: `performed ${section.id}`,
    data: section.entries,
    heading:
      section.id === '' && performedSections.length === 1 ? null : (
        <SectionHeading
          name={section.name || t('summary.openingSection')}
          details={joinDetails(
            t('common.songCount', { count: section.entries.length }),
            formatDuration(t, section.durationSeconds),
          )}
          color={session.setlistColor!}
        />
      ),
  }));
  if (skippedEntries.length > 0) {
    const heading = <ListSectionTitle>{t('summary.skipped')}</ListSectionTitle>;
    sections.push({ key: 'skipped', data: skippedEntries, heading });
  }

  const overview = (
    <PaddedColumn gap={12}>
      <ResultCard
        icon="microphone-variant"
        title={t('summary.performedCount', { count: session.playedCount })}
        message={t('summary.scoresKept')}
        isHighlighted
      />
      <SessionCounts session={session} hintCount={null} />
    </PaddedColumn>
  );

  return (
    <SectionList
      {...LIST_BATCHING}
      tabIndex={0}
      sections={sections}
      stickySectionHeadersEnabled={false}
      keyExtractor={entry => entry.songId}
      ListHeaderComponent={overview}
      renderSectionHeader={({ section }) => section.heading}
      renderItem={({ item }) => (
        <PerformedRow title={item.title} ordinal={ordinals.get(item.songId)} />
      )}
    />
  );
}
