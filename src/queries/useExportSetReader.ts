import { useStore } from '../contexts/LibraryContext';
import type { ExportSet } from '../exchange/write/exportRows';
import type { SetlistItem } from '../model/setlist';

export function useExportSetReader(): (setlist: SetlistItem) => ExportSet {
  const store = useStore();
  return ({ id, name, date }) => ({
    name,
    date,
    sections: store.listSections(id),
    songs: store.listSongs(id),
  });
}
