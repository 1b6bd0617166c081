import { type ReactNode, useEffect, useRef } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useFontScale } from '../../hooks/useFontScale';
import type { RouteProps } from '../../navigation/routes';
import { usePlaySession } from '../../queries/usePlaySession';
import { SwipeArea } from './controls/SwipeArea';
import { UnscaledThemeProvider } from './PlayThemeProvider';
import { SessionView } from './SessionView';
import type { SwipeTarget } from './useHandsFreeControls';
import { usePlayLayout } from './usePlayLayout';
import { useSessionReload } from './useSessionReload';

/** Play, or Perform for a session in that mode. Holds what is the same for every song. */
export function PlayScreen({ route }: RouteProps<'Play'>): ReactNode {
  const { device } = useServices();
  const session = usePlaySession(route.params.sessionId);
  const playLayout = usePlayLayout(session.getState().mode === 'perform', useFontScale());
  const swipeTargetRef = useRef<SwipeTarget>(null);
  useSessionReload(session);

  useEffect(() => {
    device.setKeepAwake(true);
    return () => device.setKeepAwake(false);
  }, [device]);

  return (
    <UnscaledThemeProvider>
      <SwipeArea onSwipe={direction => swipeTargetRef.current?.handleSwipe(direction)}>
        <SessionView ref={swipeTargetRef} session={session} playLayout={playLayout} />
      </SwipeArea>
    </UnscaledThemeProvider>
  );
}
