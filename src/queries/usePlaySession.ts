import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useStore } from '../contexts/LibraryContext';
import { useSetToast } from '../contexts/ToastContext';
import { useTranslate } from '../contexts/TranslationContext';
import { openPlaySession, type PlaySession } from '../services/playSession/playSession';

/** Opens the session for the component's lifetime, and counts its time while it is in front. */
export function usePlaySession(sessionId: string): PlaySession {
  const t = useTranslate();
  const store = useStore();
  const setToast = useSetToast();
  const showSaveError = useLatestCallback(() =>
    setToast({ level: 'error', message: t('errors.saveFailed') }),
  );
  const [session] = useState(() => openPlaySession(store, sessionId, showSaveError));

  useFocusEffect(
    useCallback(() => {
      session.setInFront(true);
      // 'inactive' saves too, because iOS's app switcher can kill the app from that state.
      const subscription = AppState.addEventListener('change', appState =>
        session.setInFront(appState === 'active'),
      );
      return () => {
        subscription.remove();
        session.setInFront(false);
      };
    }, [session]),
  );

  return session;
}
