import type { ReactNode } from 'react';

import { ResumeBanner } from '../../components/session/ResumeBanner';
import { useActiveSession } from '../../queries/useActiveSession';

/** Reads the session itself, so that starting one does not render the list. */
export function SetlistResumeBanner({ setlistId }: { setlistId: string }): ReactNode {
  const session = useActiveSession();
  return session?.setlistId === setlistId && <ResumeBanner session={session} isInSetlist />;
}
