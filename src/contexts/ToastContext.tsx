import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRequiredContext } from '../hooks/useRequiredContext';

export interface Toast {
  level: 'success' | 'error';
  message: string;
}

const DURATIONS_MS: Record<Toast['level'], number> = { success: 3000, error: 5000 };

// Two contexts, so that showing a toast does not re-render every component that can show one.
const CurrentToastContext = createContext<Toast | null>(null);
const SetToastContext = createContext<((toast: Toast | null) => void) | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.level]);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <SetToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </SetToastContext>
  );
}

export function useCurrentToast(): Toast | null {
  return useContext(CurrentToastContext);
}

export function useSetToast(): (toast: Toast | null) => void {
  return useRequiredContext(SetToastContext);
}
