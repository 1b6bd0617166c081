import type { NavigationState } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';

import { useSetToast } from '../contexts/ToastContext';
import { IncomingFileProvider } from './IncomingFileProvider';

/** Dismisses the toast when a screen is pushed: it reports on the screen below. */
export function StackLayout({
  state,
  children,
}: PropsWithChildren<{ state: NavigationState }>): ReactNode {
  const setToast = useSetToast();
  const depth = state.routes.length;
  const previousDepthRef = useRef(depth);

  useEffect(() => {
    if (depth > previousDepthRef.current) {
      setToast(null);
    }
    previousDepthRef.current = depth;
  }, [depth, setToast]);

  return <IncomingFileProvider state={state}>{children}</IncomingFileProvider>;
}
