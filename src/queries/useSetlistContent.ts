import type { SetlistSection } from '../model/section';
import type { SongListItem } from '../model/song';
import { useLiveQuery } from './useLiveQuery';

export interface SetlistContent {
  songs: SongListItem[];
  sections: SetlistSection[];
}

export function useSetlistContent(setlistId: string): SetlistContent {
  return useLiveQuery(
    store =>
      store.getSetlist(setlistId) && {
        songs: store.listSongItems(setlistId),
        sections: store.listSections(setlistId),
      },
    [setlistId],
  );
}
