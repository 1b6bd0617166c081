import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStepRunner } from '../../components/share/useStepRunner';
import type { Layout } from '../../exchange/parse/layout';
import { createPreview, type Preview } from '../../exchange/parse/preview';
import {
  DEFAULT_IMPORT_OPTIONS,
  type ImportOptions,
  type ImportPlan,
  planImport,
} from '../../exchange/plan/plan';
import type { Spreadsheet } from '../../exchange/table';
import { useAction } from '../../hooks/useAction';
import { runSteps } from '../../model/runSteps';
import { scaleSteps, type Steps } from '../../model/steps';
import { type PositionedSetlist, useImportLibrary } from '../../queries/useImportLibrary';

export interface PreviewedFile {
  spreadsheet: Spreadsheet;
  layouts: Layout[];
  preview: Preview;
}

export interface ImportPlanState {
  setlistCount: number;
  options: ImportOptions;
  plan: ImportPlan<PositionedSetlist>;
  updateOptions(changes: Partial<ImportOptions>): void;
}

type PlannedFile = PreviewedFile & Pick<ImportPlanState, 'options' | 'plan'>;

/**
 * A change takes effect together with the plan that follows from it, or not at all if the user
 * cancels. The plan need not follow the library, because every write closes the screen.
 */
export function useImportPlan(
  file: PreviewedFile,
): PreviewedFile & ImportPlanState & { updateLayouts(layouts: Layout[]): void } {
  const { t } = useTranslation('spreadsheet');
  const library = useImportLibrary();
  const runAction = useAction();
  const runPlanSteps = useStepRunner(t('reading'));
  const [state, setState] = useState<PlannedFile>(() => ({
    ...file,
    options: DEFAULT_IMPORT_OPTIONS,
    // The default mode compares no songs, so it is quick.
    plan: runSteps(planImport(file.preview.sets, library, DEFAULT_IMPORT_OPTIONS)),
  }));

  function* applyOptions(previewedFile: PreviewedFile, options: ImportOptions): Steps<PlannedFile> {
    const plan = yield* planImport(previewedFile.preview.sets, library, options);
    return { ...previewedFile, options, plan };
  }

  function* applyLayouts(layouts: Layout[]): Steps<PlannedFile> {
    const previewSteps = createPreview(file.spreadsheet, layouts, t('fallbackSetName'));
    const preview = yield* scaleSteps(previewSteps, 0, 0.5);
    return yield* scaleSteps(applyOptions({ ...file, layouts, preview }, state.options), 0.5, 1);
  }

  function updateState(steps: Steps<PlannedFile>): void {
    runAction(async () => setState((await runPlanSteps(steps)) ?? state), t('unreadableTitle'));
  }

  return {
    ...state,
    setlistCount: library.setlists.length,
    updateOptions: changes => updateState(applyOptions(state, { ...state.options, ...changes })),
    updateLayouts: layouts => updateState(applyLayouts(layouts)),
  };
}
