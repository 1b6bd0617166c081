import { useFocusEffect } from '@react-navigation/native';
import isEqual from 'fast-deep-equal/es6';
import { useCallback, useRef, useState } from 'react';

import { useStore } from '../contexts/LibraryContext';
import type { Store } from '../database/store';

/**
 * Returns the result of `query`, and runs it again after each write. An equal result keeps its
 * identity. A covered screen does not query; it catches up when it regains focus.
 *
 * Only the first `query` is used, so it may capture only values that are constant for the screen,
 * such as route parameters. It returns null when its subject was deleted; the last result then
 * stays visible while the screen closes.
 */
export function useLiveQuery<Result>(query: (store: Store) => Result | null): Result {
  const store = useStore();
  const queryRef = useRef(query);
  const revisionRef = useRef(store.getRevision());
  const [result, setResult] = useState(() => query(store));

  useFocusEffect(
    useCallback(() => {
      function refreshResult(): void {
        if (revisionRef.current !== store.getRevision()) {
          revisionRef.current = store.getRevision();
          // Inside the updater, a failed read reaches the error boundary instead of the writer.
          setResult(previousResult => {
            const nextResult = queryRef.current(store) ?? previousResult;
            return isEqual(nextResult, previousResult) ? previousResult : nextResult;
          });
        }
      }
      refreshResult();
      return store.addChangeListener(refreshResult);
    }, [store]),
  );

  if (result === null) {
    throw new Error('The first result of query is null: the route refers to a deleted row');
  }
  return result;
}
