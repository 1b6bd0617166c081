import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useTranslate } from '../../contexts/TranslationContext';
import { useDialogs } from '../dialogs/useDialogs';

/**
 * Asks before the user leaves an editor that has unsaved changes. Returns a function that closes
 * the editor without asking, for use after a save.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const t = useTranslate();
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      isSavedRef.current ||
      (await confirmAction({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return function closeEditor() {
    isSavedRef.current = true;
    navigation.goBack();
  };
}
