import type { ReactNode } from 'react';

import { DeferredContent } from '../../components/layout/DeferredContent';
import { FontScaleLimit } from '../../components/layout/FontScaleLimit';
import { Screen } from '../../components/layout/Screen';
import type { RouteProps } from '../../navigation/routes';
import { useSetlistOverview } from '../../queries/useSetlists';
import { SelectionControls } from './SelectionControls';
import { SelectionHeader } from './SelectionHeader';
import { SetlistHeader } from './SetlistHeader';
import { SongList } from './SongList';
import { StartControls } from './StartControls';
import { useSectionActions } from './useSectionActions';
import { useSongSelection } from './useSongSelection';

/** Beyond this, a row on a phone shows only the first few letters of a title. */
const MAX_LIST_FONT_SCALE = 1.5;

export function SetlistDetailScreen({ route }: RouteProps<'SetlistDetail'>): ReactNode {
  const setlist = useSetlistOverview(route.params.setlistId);
  const sectionActions = useSectionActions(setlist.id);
  const selection = useSongSelection();
  const { selectedIds, selectSongs, endSelection } = selection;

  const header = selectedIds ? (
    <SelectionHeader setlist={setlist} selection={selection} />
  ) : (
    <SetlistHeader
      setlist={setlist}
      onAddSection={sectionActions.addSection}
      onSelectSongs={() => selectSongs([])}
    />
  );
  const footer = selectedIds ? (
    <SelectionControls setlist={setlist} selectedIds={selectedIds} onDone={endSelection} />
  ) : (
    <StartControls setlist={setlist} />
  );

  return (
    <Screen header={header} footer={footer}>
      <DeferredContent>
        <FontScaleLimit maxFontScale={MAX_LIST_FONT_SCALE}>
          <SongList setlist={setlist} selection={selection} sectionActions={sectionActions} />
        </FontScaleLimit>
      </DeferredContent>
    </Screen>
  );
}
