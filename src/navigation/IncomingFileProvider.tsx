import type { NavigationState } from '@react-navigation/native';
import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { MAX_BACKUP_BYTES } from '../model/backup';
import type { NamedFile } from '../services/files';
import { type RouteParams, useStackNavigation } from './routes';
import { SetHoldCountContext } from './useIncomingFileHold';

interface IncomingFile {
  isWaiting: boolean;
  /** Removes the waiting file and resolves to it. Rejects with the error of a failed read. */
  takeFile(): Promise<NamedFile | null>;
}

/** Screens with no running session and no draft. A file waits while any other is open. */
const INTERRUPTIBLE_ROUTES: readonly string[] = [
  'Tabs',
  'SetlistDetail',
  'SongDetail',
  'Progress',
  'Export',
  'Settings',
  'Help',
] satisfies (keyof RouteParams)[];

const IncomingFileContext = createContext<IncomingFile | null>(null);

/** Holds a file that another app opened in Setmark, and opens Import for it when that is safe. */
export function IncomingFileProvider({
  state,
  children,
}: PropsWithChildren<{ state: NavigationState }>): ReactNode {
  const { incomingFiles } = useServices();
  const navigation = useStackNavigation();
  const [result, setResult] = useState<{ file: NamedFile } | { error: unknown } | null>(null);
  const [holdCount, setHoldCount] = useState(0);
  const isWaiting = result !== null;
  const isInterruptible = state.routes.every(route => INTERRUPTIBLE_ROUTES.includes(route.name));
  // Without a subscriber, further files stay queued and unread.
  const canReceive = !isWaiting && (isInterruptible || state.routes.at(-1)?.name === 'Import');

  useEffect(() => {
    if (!canReceive) {
      return;
    }
    const receiveResult: typeof setResult = newResult => {
      unsubscribe();
      setResult(newResult);
    };
    const unsubscribe = incomingFiles.subscribe(MAX_BACKUP_BYTES, {
      onFile: file => receiveResult({ file }),
      onError: error => receiveResult({ error }),
    });
    return unsubscribe;
  }, [canReceive, incomingFiles]);

  useEffect(() => {
    if (!isWaiting || !isInterruptible || holdCount > 0) {
      return;
    }
    // The timer lets a menu that has just closed open its dialog or editor first.
    const timer = setTimeout(() => navigation.navigate('Import'), 0);
    return () => clearTimeout(timer);
  }, [isWaiting, isInterruptible, holdCount, navigation]);

  async function takeFile(): Promise<NamedFile | null> {
    setResult(null);
    if (result && 'error' in result) {
      throw result.error;
    }
    return result?.file ?? null;
  }

  return (
    <IncomingFileContext value={{ isWaiting, takeFile }}>
      <SetHoldCountContext value={setHoldCount}>{children}</SetHoldCountContext>
    </IncomingFileContext>
  );
}

export function useIncomingFile(): IncomingFile {
  return useRequiredContext(IncomingFileContext);
}
