import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useStore } from '../../contexts/LibraryContext';
import { useAction } from '../../contexts/useAction';
import type { PlayState } from './playState';

interface Hint {
  isHintVisible: boolean;
  toggleHint(): void;
}

export function useHint({ session, song, entry }: PlayState): Hint {
  const store = useStore();
  const runAction = useAction();
  const [revealedSongId, setRevealedSongId] = useState<string | null>(null);
  const isHintVisible = revealedSongId === song.id;

  // A song always opens with its hint hidden, also after Back.
  if (revealedSongId !== null && !isHintVisible) {
    setRevealedSongId(null);
  }

  async function revealHint(): Promise<void> {
    if (!entry?.hintShown) {
      await store.recordHintShown(session.id, song.id);
    }
    setRevealedSongId(song.id);
    AccessibilityInfo.announceForAccessibility(song.hint);
  }

  return {
    isHintVisible,
    toggleHint: () => (isHintVisible ? setRevealedSongId(null) : runAction(revealHint)),
  };
}
