import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useStackNavigation } from '../../navigation/routes';
import type { PlaySession } from '../../services/playSession/playSession';

/** Returns a function that opens the current song's editor. The session reloads on return. */
export function useSongEditing(session: PlaySession): () => void {
  const navigation = useStackNavigation();
  const isStaleRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      const status = isStaleRef.current ? session.reloadSession() : 'active';
      isStaleRef.current = false;
      if (status === 'finished') {
        navigation.replace('SessionSummary', { sessionId: session.id });
      } else if (status === 'empty') {
        navigation.goBack();
      }
    }, [session, navigation]),
  );

  return () => {
    const { id: songId, setlistId } = session.getState().song;
    isStaleRef.current = true;
    navigation.push('SongEditor', { setlistId, songId });
  };
}
