import { createContext, type PropsWithChildren, type ReactNode, useContext } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { useTapLock } from '../../../hooks/useTapLock';

const TapLockContext = createContext(false);

/**
 * Disables every LockablePressable below it for a moment after `stepCount` changes. Keep `children`
 * small: React searches them for consumers on each change.
 */
export function TapLockProvider({
  stepCount,
  children,
}: PropsWithChildren<{ stepCount: number }>): ReactNode {
  return <TapLockContext value={useTapLock(String(stepCount))}>{children}</TapLockContext>;
}

/** Reads the lock itself, so that locking and unlocking renders neither its parent nor `children`. */
export function LockablePressable(props: PressableProps): ReactNode {
  const isLocked = useContext(TapLockContext);
  return <Pressable {...props} disabled={props.disabled || isLocked} />;
}
