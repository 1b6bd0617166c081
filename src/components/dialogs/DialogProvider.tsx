import {
  createContext,
  Fragment,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useRef,
  useState,
} from 'react';
import { Keyboard } from 'react-native';

import { useRequiredContext } from '../../hooks/useRequiredContext';
import { Fill } from '../../theme/layout';
import { TapBlocker } from './TapBlocker';

/** Shows a dialog and resolves to the value passed to its `close`. Null means cancelled. */
type ShowDialog = <Value>(
  renderDialog: (close: (value: Value | null) => void) => ReactNode,
) => Promise<Value | null>;

const DialogContext = createContext<ShowDialog | null>(null);

/**
 * Hosts one screen's dialogs as views inside that screen. React Native's Modal is avoided, because
 * iOS cannot present a modal screen or a share sheet while a Modal is closing.
 */
export function DialogProvider({ children }: PropsWithChildren): ReactNode {
  const [dialog, setDialog] = useState<{ id: number; element: ReactNode } | null>(null);
  const lastIdRef = useRef(0);
  const cancelOpenDialogRef = useRef<(() => void) | null>(null);

  const showDialog = useCallback<ShowDialog>(renderDialog => {
    Keyboard.dismiss();
    cancelOpenDialogRef.current?.();
    return new Promise(resolve => {
      cancelOpenDialogRef.current = () => resolve(null);
      lastIdRef.current += 1;
      const element = renderDialog(value => {
        setDialog(null);
        resolve(value);
      });
      setDialog({ id: lastIdRef.current, element });
    });
  }, []);

  return (
    <DialogContext value={showDialog}>
      <Fill aria-hidden={dialog !== null} collapsable={false}>
        {children}
      </Fill>
      {dialog && <Fragment key={dialog.id}>{dialog.element}</Fragment>}
      <TapBlocker dialogId={dialog?.id ?? null} />
    </DialogContext>
  );
}

export function useShowDialog(): ShowDialog {
  return useRequiredContext(DialogContext);
}
