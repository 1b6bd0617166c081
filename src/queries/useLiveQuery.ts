import { useFocusEffect } from '@react-navigation/native';
import isEqual from 'fast-deep-equal/es6';
import { useCallback, useRef, useState } from 'react';

import { useStore } from '../contexts/LibraryContext';
import type { Store } from '../database/store';

type Query<Result> = (store: Store) => Result | null;

interface QueryState<Result> {
  query: Query<Result>;
  dependencies: readonly unknown[];
  result: Result | null;
}

/** Returns `state` itself when the result is equal or null. */
function refreshState<Result>(store: Store, state: QueryState<Result>): QueryState<Result> {
  const result = state.query(store) ?? state.result;
  return isEqual(result, state.result) ? state : { ...state, result };
}

/**
 * Returns the result of `query`, and runs it again after each write and whenever `dependencies`
 * change by value. An equal result keeps its identity. A covered screen does not query; it catches
 * up when it regains focus.
 *
 * `query` returns null when its subject was deleted. The last result then stays visible while the
 * screen closes.
 */
export function useLiveQuery<Result>(
  query: Query<Result>,
  dependencies: readonly unknown[],
): Result {
  const store = useStore();
  const revisionRef = useRef(store.getRevision());
  const [storedState, setState] = useState(() =>
    refreshState(store, { query, dependencies, result: null }),
  );

  let state = storedState;
  if (!isEqual(dependencies, state.dependencies)) {
    state = refreshState(store, { query, dependencies, result: state.result });
    setState(state);
  }

  useFocusEffect(
    useCallback(() => {
      function refreshResult(): void {
        if (revisionRef.current !== store.getRevision()) {
          revisionRef.current = store.getRevision();
          // Inside the updater, a failed read reaches the error boundary instead of the writer.
          setState(previousState => refreshState(store, previousState));
        }
      }
      refreshResult();
      return store.addChangeListener(refreshResult);
    }, [store]),
  );

  if (state.result === null) {
    throw new Error('The first result of query is null: the route refers to a deleted row');
  }
  return state.result;
}
