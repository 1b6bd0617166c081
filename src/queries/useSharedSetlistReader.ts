import { useStore } from '../contexts/LibraryContext';
import type { SharedSetlist } from '../exchange/write/sharedSetlist';
import type { SetlistItem } from '../model/setlist';

export function useSharedSetlistReader(): (setlist: SetlistItem) => SharedSetlist {
  const store = useStore();
  return function readSharedSetlist({ id, name, date }) {
    return { name, date, sections: store.listSections(id), songs: store.listSongItems(id) };
  };
}
