import type { TFunction } from 'i18next';

import { formatRunningTime } from '../../locales/formatDuration';
import type { SetlistOverview } from '../../model/setlist';

/** Returns the song count and running time of a setlist or section, such as "12 songs", "43 min". */
export function listSizeDetails(
  t: TFunction,
  { songCount, runningTime }: Pick<SetlistOverview, 'songCount' | 'runningTime'>,
): (string | null)[] {
  return [t('common.songCount', { count: songCount }), formatRunningTime(t, runningTime)];
}
