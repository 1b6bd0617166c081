import type { ReactNode } from 'react';

import { useLibrary } from '../../contexts/LibraryContext';
import { OpenFailure } from './OpenFailure';
import { UpgradeProgress } from './UpgradeProgress';

/** The only screen while the library is not open. */
export function LibraryErrorScreen(): ReactNode {
  const { state } = useLibrary();
  if (state.status === 'upgrading') {
    return <UpgradeProgress fraction={state.fraction} />;
  }
  return state.status !== 'open' && <OpenFailure status={state.status} />;
}
