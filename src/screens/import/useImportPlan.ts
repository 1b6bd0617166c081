import { useMemo, useState } from 'react';

import { useStore } from '../../contexts/LibraryContext';
import type { ParsedSet } from '../../exchange/parse/preview';
import type { SetlistChoices } from '../../exchange/plan/matchSetlists';
import { type ImportMode, type ImportPlan, planImport } from '../../exchange/plan/plan';
import type { SetlistOverview } from '../../model/setlist';

/** `position` distinguishes setlists that have the same name. */
export interface ImportTarget extends SetlistOverview {
  position: number;
}

interface ImportOptions {
  mode: ImportMode;
  choices: SetlistChoices;
  clearEmptyCells: boolean;
}

export interface ImportPlanState {
  setlistCount: number;
  options: ImportOptions;
  plan: ImportPlan<ImportTarget>;
  updateOptions(changes: Partial<ImportOptions>): void;
}

export function useImportPlan(sets: readonly ParsedSet[]): ImportPlanState {
  const store = useStore();
  // Not a live query: the only write while this screen is open is the import that closes it.
  const [setlists] = useState(() =>
    store.listSetlists().map((setlist, position) => ({ ...setlist, position })),
  );
  const [options, setOptions] = useState<ImportOptions>({
    mode: 'create',
    choices: new Map(),
    clearEmptyCells: false,
  });

  return {
    setlistCount: setlists.length,
    options,
    plan: useMemo(
      () => planImport({ ...options, sets, setlists, listSongs: store.listSongs }),
      [options, sets, setlists, store],
    ),
    updateOptions: changes => setOptions({ ...options, ...changes }),
  };
}
