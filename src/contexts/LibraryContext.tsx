import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { openStore } from '../database/openStore';
import { recreateStore } from '../database/recreateStore';
import type { SqlDriver } from '../database/sqlDriver';
import { MigrationError, NewerDatabaseError, type Store } from '../database/store';
import { throttleProgress } from '../hooks/throttleProgress';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { Library } from '../model/library';
import type { ProgressListener } from '../model/runSteps';
import { useServices } from './ServicesContext';

export type FailureStatus = 'unreadable' | 'newer' | 'upgradeFailed';
type LibraryState =
  | { status: 'open'; store: Store }
  | { status: 'upgrading'; fraction: number }
  | { status: FailureStatus };

interface LibraryContextValue {
  state: LibraryState;
  hasRetried: boolean;
  /** On failure, sets the status of that failure and rejects. */
  retryOpen(): Promise<void>;
  /** Closes the store after a failed read. */
  markUnreadable(): void;
  /** Archives the unreadable database and opens a new one that holds `library`. */
  recreateLibrary(library: Library, onProgress?: ProgressListener): Promise<void>;
}

const LibraryContext = createContext<LibraryContextValue | null>(null);

function getFailureStatus(error: unknown): FailureStatus {
  if (error instanceof NewerDatabaseError) {
    return 'newer';
  }
  return error instanceof MigrationError ? 'upgradeFailed' : 'unreadable';
}

/** Reports every state through `setState`, and also rejects on failure. */
async function openLibrary(
  driver: SqlDriver,
  setState: (state: LibraryState) => void,
): Promise<void> {
  const onProgress = throttleProgress(fraction => setState({ status: 'upgrading', fraction }));
  try {
    setState({ status: 'open', store: await openStore(driver, onProgress) });
  } catch (error) {
    setState({ status: getFailureStatus(error) });
    throw error;
  }
}

/** Renders nothing until the database has opened, has failed to open, or is in a long migration. */
export function LibraryProvider({ children }: PropsWithChildren): ReactNode {
  const { sqlDriver } = useServices();
  const [state, setState] = useState<LibraryState | null>(null);
  const [hasRetried, setHasRetried] = useState(false);

  useEffect(() => {
    // The state reports a failure.
    openLibrary(sqlDriver, setState).catch(() => {});
  }, [sqlDriver]);

  const value = useMemo<LibraryContextValue | null>(
    () =>
      state && {
        state,
        hasRetried,
        retryOpen: () => openLibrary(sqlDriver, setState).finally(() => setHasRetried(true)),
        markUnreadable() {
          if (state.status === 'open') {
            state.store.closeConnection();
          }
          setState({ status: 'unreadable' });
        },
        async recreateLibrary(library, onProgress) {
          setState({ status: 'open', store: await recreateStore(sqlDriver, library, onProgress) });
        },
      },
    [state, hasRetried, sqlDriver],
  );

  return value && <LibraryContext value={value}>{children}</LibraryContext>;
}

export function useLibrary(): LibraryContextValue {
  return useRequiredContext(LibraryContext);
}

export function useStore(): Store {
  const { state } = useLibrary();
  if (state.status !== 'open') {
    throw new Error(`useStore requires an open library, but its status is "${state.status}"`);
  }
  return state.store;
}
