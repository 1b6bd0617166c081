import { useMemo, useState } from 'react';

import type { ParsedSet } from '../../exchange/parse/preview';
import {
  DEFAULT_IMPORT_OPTIONS,
  type ImportOptions,
  type ImportPlan,
  planImport,
} from '../../exchange/plan/plan';
import { type PositionedSetlist, useImportLibrary } from '../../queries/useImportLibrary';

export interface ImportPlanState {
  setlistCount: number;
  options: ImportOptions;
  plan: ImportPlan<PositionedSetlist>;
  updateOptions(changes: Partial<ImportOptions>): void;
}

export function useImportPlan(sets: readonly ParsedSet[]): ImportPlanState {
  const library = useImportLibrary();
  const [options, setOptions] = useState(DEFAULT_IMPORT_OPTIONS);

  return {
    setlistCount: library.setlists.length,
    options,
    plan: useMemo(() => planImport(sets, library, options), [sets, library, options]),
    updateOptions: changes => setOptions({ ...options, ...changes }),
  };
}
