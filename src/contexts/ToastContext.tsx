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
  action?: { label: string; onPress(): void };
}

const DURATIONS_MS: Record<Toast['level'], number> = { success: 3000, error: 5000 };
const ACTION_DURATION_MS = 8000;

// Two contexts, so that showing a toast does not re-render every component that can show one.
const CurrentToastContext = createContext<Toast | null>(null);
const SetToastContext = createContext<((toast: Toast | null) => void) | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const durationMs = toast.action ? ACTION_DURATION_MS : DURATIONS_MS[toast.level];
      const timer = setTimeout(() => setToast(null), durationMs);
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
