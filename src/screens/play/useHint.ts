import { AccessibilityInfo } from 'react-native';

import { useStore } from '../../contexts/LibraryContext';
import { useAction } from '../../hooks/useAction';
import type { Song } from '../../model/song';
import { useSongFlag } from './useSongFlag';

interface Hint {
  isHintVisible: boolean;
  toggleHint(): void;
}

export function useHint(sessionId: string, song: Song): Hint {
  const store = useStore();
  const runAction = useAction();
  const [isHintVisible, setIsHintVisible] = useSongFlag(song.id);

  async function revealHint(): Promise<void> {
    await store.recordHintShown(sessionId, song.id);
    setIsHintVisible(true);
    AccessibilityInfo.announceForAccessibility(song.hint);
  }

  return {
    isHintVisible,
    toggleHint: () => (isHintVisible ? setIsHintVisible(false) : runAction(revealHint)),
  };
}
