import { useState } from 'react';

import { getToday } from '../../model/localDate';
import { getUnusedColor, type SetlistFields } from '../../model/setlist';
import { useSetlistOperations } from '../../queries/useSetlistOperations';

/** Bounds the read in a large library, where every colour is in use anyway. */
const MAX_COMPARED_SETLIST_COUNT = 30;

/** Returns the stored setlist, or blank fields in a colour that the home screen does not show yet. */
export function useInitialFields(setlistId?: string): SetlistFields {
  const { getSetlist, countSetlists, listCurrentSetlists } = useSetlistOperations();

  function createBlankFields(): SetlistFields {
    const setlists = listCurrentSetlists(getToday(), MAX_COMPARED_SETLIST_COUNT);
    const usedColors = setlists.map(setlist => setlist.color);
    return { name: '', date: null, color: getUnusedColor(countSetlists(), usedColors) };
  }

  const [fields] = useState(() => {
    const setlist = setlistId === undefined ? null : getSetlist(setlistId);
    return setlist ?? createBlankFields();
  });
  return fields;
}
