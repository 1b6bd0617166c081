import type { ReactNode } from 'react';

import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { Notice } from '../../components/layout/Notice';
import { Section } from '../../components/layout/Section';
import { StatPanel } from '../../components/layout/StatPanel';
import { useTranslate } from '../../contexts/TranslationContext';
import type { RenameOffer } from '../../exchange/plan/updateSummary';
import { joinDetails } from '../../locales/formatters';
import { Card } from '../../theme/layout';
import { BodyText } from '../../theme/typography';
import { CardText } from './CardText';
import { ChangeCard } from './ChangeCard';
import { PagedItems } from './PagedItems';
import { RenameCard } from './RenameCard';
import type { ImportPlanState } from './useImportPlan';

export function UpdateSection({ options, plan, updateOptions }: ImportPlanState): ReactNode {
  const t = useTranslate();
  if (!plan.update || plan.imports.length === 0) {
    return null;
  }
  const { changedSetlists, changedSongs, addedSongs, omittedSongs, renameOffers } = plan.update;
  const { unchangedSongCount, clearableValueCount, reorderedSetlistCount } = plan.update;

  function toggleRename(songId: string): void {
    const renamedSongIds = new Set(options.renamedSongIds);
    if (!renamedSongIds.delete(songId)) {
      renamedSongIds.add(songId);
    }
    updateOptions({ renamedSongIds });
  }

  function renderRenameOffer(offer: RenameOffer): ReactNode {
    const isAccepted = options.renamedSongIds.has(offer.songId);
    return (
      <RenameCard
        offer={offer}
        isAccepted={isAccepted}
        onToggle={() => toggleRename(offer.songId)}
      />
    );
  }

  return (
    <Section title={t('import.changesTitle')}>
      <StatPanel
        stats={[
          { label: t('import.changed'), count: changedSongs.length },
          { label: t('import.new'), count: addedSongs.length },
          { label: t('import.unchanged'), count: unchangedSongCount },
        ]}
      />
      <PagedItems items={renameOffers} initialCount={10} renderItem={renderRenameOffer} />
      {clearableValueCount > 0 && (
        <ChoiceRow
          role="checkbox"
          label={t('import.clearEmptyCells')}
          description={t('import.affectedValueCount', { count: clearableValueCount })}
          isChecked={options.clearEmptyCells}
          onPress={() => updateOptions({ clearEmptyCells: !options.clearEmptyCells })}
        />
      )}
      {reorderedSetlistCount > 0 && (
        <Notice level="info" message={t('import.reordered', { count: reorderedSetlistCount })} />
      )}
      {omittedSongs.length > 0 && (
        <Card gap={4}>
          <BodyText weight="medium">{t('import.omitted', { count: omittedSongs.length })}</BodyText>
          <PagedItems
            items={omittedSongs}
            initialCount={5}
            renderItem={song => (
              <CardText text={joinDetails(song.title, song.setlistName)} color="muted" />
            )}
          />
        </Card>
      )}
      <PagedItems
        items={[...changedSetlists, ...changedSongs, ...addedSongs]}
        initialCount={10}
        renderItem={item => <ChangeCard {...item} />}
      />
    </Section>
  );
}
