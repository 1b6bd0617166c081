import { useState } from 'react';

/** A boolean state that returns to false whenever the song changes, also after Back. */
export function useSongFlag(songId: string): [boolean, (isSet: boolean) => void] {
  const [flaggedSongId, setFlaggedSongId] = useState<string | null>(null);
  if (flaggedSongId !== null && flaggedSongId !== songId) {
    setFlaggedSongId(null);
  }
  return [flaggedSongId === songId, isSet => setFlaggedSongId(isSet ? songId : null)];
}
