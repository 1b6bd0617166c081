import { createContext, type PropsWithChildren, type ReactNode, useContext } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTapLock } from '../../../hooks/useTapLock';

const TapLockContext = createContext(false);

/** Locks every LockableGroup below it for a moment after `contentKey` changes. */
export function TapLockProvider({
  contentKey,
  children,
}: PropsWithChildren<{ contentKey: string }>): ReactNode {
  return <TapLockContext value={useTapLock(contentKey)}>{children}</TapLockContext>;
}

/** Disables its buttons as a group, so that locking and unlocking renders none of them. */
export function LockableGroup({ style, ...props }: ViewProps): ReactNode {
  const isLocked = useContext(TapLockContext);
  return (
    <View
      {...props}
      role="group"
      collapsable={false}
      aria-disabled={isLocked}
      // Takes a touch that the platform had already routed to a button when the lock began.
      onStartShouldSetResponderCapture={() => isLocked}
      style={[style, isLocked && styles.locked]}
    />
  );
}

const styles = StyleSheet.create({ locked: { pointerEvents: 'box-only' } });
