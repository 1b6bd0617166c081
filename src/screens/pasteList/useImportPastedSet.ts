import { CommonActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useProgressDialog } from '../../components/backup/useProgressDialog';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useTranslate } from '../../contexts/TranslationContext';
import type { TextSet } from '../../exchange/parse/text/buildTextSet';
import { useAction } from '../../hooks/useAction';
import { useBusyState } from '../../hooks/useBusyState';
import { useStackNavigation } from '../../navigation/routes';
import { usePastedSetlistCreator } from '../../queries/usePastedSetlist';

interface PastedSetImport {
  isImporting: boolean;
  importSet(set: TextSet): Promise<void>;
}

/** Guards unsaved text, and replaces the import screens with the new setlist's page once it is saved. */
export function useImportPastedSet(isDirty: boolean): PastedSetImport {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const createPastedSetlist = usePastedSetlistCreator();
  const runAction = useAction();
  const runWithProgress = useProgressDialog();
  const { isBusy, runWhileBusy } = useBusyState();
  const [setlistId, setSetlistId] = useState<string | null>(null);
  useDiscardGuard(isDirty && setlistId === null);

  useEffect(() => {
    if (setlistId !== null) {
      navigation.dispatch(state => {
        const routes = [
          ...state.routes.filter(({ name }) => name !== 'Import' && name !== 'PasteList'),
          { name: 'SetlistDetail', key: `SetlistDetail-${setlistId}`, params: { setlistId } },
        ];
        return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
      });
    }
  }, [navigation, setlistId]);

  async function saveSet(set: TextSet): Promise<void> {
    const title = t('backup.progress.import');
    setSetlistId(await runWithProgress(title, onProgress => createPastedSetlist(set, onProgress)));
  }

  return {
    isImporting: isBusy || setlistId !== null,
    importSet: set => runAction(() => runWhileBusy(() => saveSet(set))),
  };
}
