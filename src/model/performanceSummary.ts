import { groupBy } from './groupBy';
import type { CompletedEntry, PlayTime } from './session';

export interface PerformedSection {
  /** Empty, like `name`, for the songs above the first heading. */
  id: string;
  name: string;
  durationSeconds: number;
  entries: CompletedEntry[];
}

/** Groups the performed entries by section, in the order in which the sections began. */
export function listPerformedSections(
  entries: readonly CompletedEntry[],
  playTimes: readonly PlayTime[],
): PerformedSection[] {
  const performedEntries = entries.filter(entry => entry.outcome === 'performed');
  return [...groupBy(performedEntries, entry => entry.sectionId)].map(([id, sectionEntries]) => {
    // A section that ran past midnight has one play time for each day.
    const durationMs = playTimes
      .filter(playTime => playTime.sectionId === id)
      .reduce((sum, playTime) => sum + playTime.durationMs, 0);
    return {
      id,
      name: sectionEntries.at(-1)!.sectionName,
      durationSeconds: Math.round(durationMs / 1000),
      entries: sectionEntries,
    };
  });
}
