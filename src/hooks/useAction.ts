import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { useSetToast } from '../contexts/ToastContext';
import { useTranslate } from '../contexts/TranslationContext';

export type RunAction = (action: () => Promise<unknown>, failureMessage?: string) => Promise<void>;

/**
 * Returns a function that runs a user action and shows a toast if it rejects. To make a double tap
 * harmless, it ignores calls while an action is pending or after the screen has lost focus.
 */
export function useAction(): RunAction {
  const t = useTranslate();
  const navigation = useNavigation();
  const setToast = useSetToast();
  const isPendingRef = useRef(false);

  return async function runAction(action, failureMessage) {
    if (isPendingRef.current || !navigation.isFocused()) {
      return;
    }
    isPendingRef.current = true;
    setToast(null);
    try {
      await action();
    } catch (error) {
      if (__DEV__) {
        console.info('Action failed', error);
      }
      setToast({ level: 'error', message: failureMessage ?? t('errors.saveFailed') });
    }
    isPendingRef.current = false;
  };
}
