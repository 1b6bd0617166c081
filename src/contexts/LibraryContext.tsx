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
import { MigrationError, NewerDatabaseError, type Store } from '../database/store';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { Library } from '../model/library';
import { useServices } from './ServicesContext';

type FailureStatus = 'unreadable' | 'newer' | 'upgradeFailed';
type LibraryState = { status: 'open'; store: Store } | { status: FailureStatus };

interface LibraryContextValue {
  state: LibraryState;
  /** On failure, sets the status of that failure and rejects. */
  retryOpen(): Promise<void>;
  /** Closes the store after a failed read. */
  markUnreadable(): void;
  /** Archives the unreadable database and opens a new one that holds `library`. */
  recreateLibrary(library: Library): Promise<void>;
}

const LibraryContext = createContext<LibraryContextValue | null>(null);

function getFailureStatus(error: unknown): FailureStatus {
  if (error instanceof NewerDatabaseError) {
    return 'newer';
  }
  return error instanceof MigrationError ? 'upgradeFailed' : 'unreadable';
}

/** Renders nothing until the database has opened or failed to open. */
export function LibraryProvider({ children }: PropsWithChildren): ReactNode {
  const { sqlDriver } = useServices();
  const [state, setState] = useState<LibraryState | null>(null);

  useEffect(() => {
    openStore(sqlDriver).then(
      store => setState({ status: 'open', store }),
      error => setState({ status: getFailureStatus(error) }),
    );
  }, [sqlDriver]);

  const value = useMemo<LibraryContextValue | null>(
    () =>
      state && {
        state,
        async retryOpen() {
          try {
            setState({ status: 'open', store: await openStore(sqlDriver) });
          } catch (error) {
            setState({ status: getFailureStatus(error) });
            throw error;
          }
        },
        markUnreadable() {
          if (state.status === 'open') {
            state.store.closeConnection();
          }
          setState({ status: 'unreadable' });
        },
        async recreateLibrary(library) {
          setState({ status: 'open', store: await recreateStore(sqlDriver, library) });
        },
      },
    [state, sqlDriver],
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
