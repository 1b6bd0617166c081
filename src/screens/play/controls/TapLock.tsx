import { createContext, type PropsWithChildren, type ReactNode, useContext } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { useTapLock } from '../../../hooks/useTapLock';

const TapLockContext = createContext(false);

/** Disables every LockablePressable below it for a moment after `contentKey` changes. */
export function TapLockProvider({
  contentKey,
  children,
}: PropsWithChildren<{ contentKey: string }>): ReactNode {
  return <TapLockContext value={useTapLock(contentKey)}>{children}</TapLockContext>;
}

/** Reads the lock itself, so that locking and unlocking renders neither its parent nor `children`. */
export function LockablePressable(props: PressableProps): ReactNode {
  const isLocked = useContext(TapLockContext);
  return <Pressable {...props} disabled={props.disabled || isLocked} />;
}
