import { type ReactElement, type ReactNode, use, useDeferredValue, useState } from 'react';

import { useSettings } from '../../contexts/SettingsContext';
import { useTranslate } from '../../contexts/TranslationContext';
import type { RepertoireListItem, SongFilter } from '../../model/repertoire';
import { useRepertoireSongs } from '../../queries/useRepertoire';
import { Icon } from '../controls/Icon';
import { EmptyState } from '../layout/EmptyState';
import { RepertoireList } from './RepertoireList';
import { RepertoireToolbar } from './RepertoireToolbar';
import { SearchQueryContext } from './SearchQuery';

interface RepertoireBrowserProps {
  /** The setlist that songs are being chosen for. */
  targetSetlistId?: string;
  renderSong(song: RepertoireListItem): ReactElement;
}

/** Every song with the filters and the sort, or the search results in their place. */
export function RepertoireBrowser({
  targetSetlistId,
  renderSong,
}: RepertoireBrowserProps): ReactNode {
  const t = useTranslate();
  const { songSort } = useSettings().settings;
  const query = useDeferredValue(use(SearchQueryContext));
  const [filter, setFilter] = useState<SongFilter>('all');
  const results = useRepertoireSongs(query, filter, songSort, targetSetlistId);

  if (results.isSearch) {
    return <RepertoireList results={results} renderSong={renderSong} />;
  }
  return (
    <RepertoireList
      results={results}
      renderSong={renderSong}
      header={<RepertoireToolbar filter={filter} onSelectFilter={setFilter} />}
      emptyState={
        <EmptyState
          illustration={<Icon name="check-circle-outline" size={56} color="outline" />}
          title={t(`songs.empty.${filter}.title`)}
          message={t(`songs.empty.${filter}.message`)}
        />
      }
    />
  );
}
