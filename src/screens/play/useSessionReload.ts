import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useStackNavigation } from '../../navigation/routes';
import type { PlaySession } from '../../services/playSession/playSession';

/** Reloads the session on return from the editor or an import, and leaves Play if it has ended. */
export function useSessionReload(session: PlaySession): void {
  const navigation = useStackNavigation();
  const wasCoveredRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      const status = wasCoveredRef.current ? session.reloadSession() : 'active';
      if (status === 'finished') {
        navigation.replace('SessionSummary', { sessionId: session.id });
      } else if (status === 'closed') {
        navigation.goBack();
      }
      return () => {
        wasCoveredRef.current = true;
      };
    }, [session, navigation]),
  );
}
