import { type PropsWithChildren, type ReactNode, useContext } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ReservedWidthContext } from '../../hooks/useContentWidth';

interface ReservedEdgeProps extends PropsWithChildren {
  /** Null reserves nothing, and keeps `children` mounted when the panel is absent. */
  edge: 'left' | 'right' | 'bottom' | null;
  /** The panel's width, without the safe-area inset that it covers. */
  width: number;
}

/** Tells `children` that a panel beside them covers the safe-area inset of `edge`. */
export function ReservedEdge({ edge, width, children }: ReservedEdgeProps): ReactNode {
  const insets = useSafeAreaInsets();
  const reservedWidth = useContext(ReservedWidthContext);
  const isSide = edge === 'left' || edge === 'right';

  return (
    <SafeAreaInsetsContext value={edge ? { ...insets, [edge]: 0 } : insets}>
      <ReservedWidthContext value={reservedWidth + (isSide ? width + insets[edge] : 0)}>
        {children}
      </ReservedWidthContext>
    </SafeAreaInsetsContext>
  );
}
