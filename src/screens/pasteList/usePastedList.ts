import { useEffect, useRef, useState } from 'react';

import { SpreadsheetError } from '../../exchange/errors';
import { waitForPaint } from '../../hooks/waitForPaint';
import { runStepsInSlices } from '../../model/runSteps';
import { useKnownSongsReader } from '../../queries/usePastedSetlist';
import type * as ReaderModule from './readPastedList';
import type { ListReader, PastedList, ReadingOptions } from './readPastedList';

interface Reading {
  list: PastedList;
  refusal: SpreadsheetError | null;
}

const EMPTY_READING: Reading = {
  list: { lines: [], problems: [], ignoredColumns: [], decimalBpmCount: 0, repeatedSongCount: 0 },
  refusal: null,
};

// The parser loads SheetJS for tables.
const loadReaderModule = (): Promise<typeof ReaderModule> => import('./readPastedList');

/** Reads `text` without blocking the screen. While `isPending`, the result is of an earlier text. */
export function usePastedList(
  text: string,
  options: ReadingOptions,
): Reading & { isPending: boolean } {
  const listKnownSongs = useKnownSongsReader();
  const readerRef = useRef<ListReader | null>(null);
  const [state, setState] = useState({ ...EMPTY_READING, text: '', options });

  useEffect(() => {
    const controller = new AbortController();
    async function readList(): Promise<PastedList | null> {
      await waitForPaint();
      const { createListReader } = await loadReaderModule();
      readerRef.current = readerRef.current ?? createListReader(listKnownSongs());
      return runStepsInSlices(readerRef.current(text, options), controller.signal);
    }
    function publishReading(reading: Partial<Reading>): void {
      if (!controller.signal.aborted) {
        setState({ ...EMPTY_READING, ...reading, text, options });
      }
    }
    readList().then(
      list => list && publishReading({ list }),
      (cause: unknown) =>
        publishReading({
          refusal:
            cause instanceof SpreadsheetError
              ? cause
              : new SpreadsheetError('unreadable', { cause }),
        }),
    );
    return () => controller.abort();
  }, [text, options, listKnownSongs]);

  return { ...state, isPending: state.text !== text || state.options !== options };
}
