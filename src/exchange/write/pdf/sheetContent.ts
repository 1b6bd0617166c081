import type { TFunction } from 'i18next';

import { formatRunningTime } from '../../../locales/formatDuration';
import { formatMeter } from '../../../locales/formatMeter';
import { type Formatters, joinDetails } from '../../../locales/formatters';
import { groupBySection } from '../../../model/songGroups';
import { getRunningTime } from '../../../model/songLength';
import { mapInSteps, type Steps } from '../../../model/steps';
import type { SharedSetlist } from '../sharedSetlist';
import type { SheetSection } from './layoutSection';
import type { Typeface } from './typeface';

export interface SheetLocale {
  t: TFunction;
  formatDay: Formatters['formatDay'];
}

interface SheetContent {
  /** Sections with no songs are left out. */
  sections: SheetSection[];
  /** The names, titles and keys that have characters which the typeface lacks. */
  unprintableTexts: string[];
}

export function* createSheetContent(
  { name, date, songs, sections }: SharedSetlist,
  { t, formatDay }: SheetLocale,
  typeface: Typeface,
): Steps<SheetContent> {
  const unprintableTexts = new Set<string>();
  function toPrintable(text: string): string {
    if (!typeface.isPrintable(text)) {
      unprintableTexts.add(text);
    }
    return typeface.toPrintable(text);
  }

  const sheetSections: SheetSection[] = [];
  for (const { section, songs: sectionSongs } of groupBySection(songs, sections)) {
    if (sectionSongs.length > 0) {
      const runningTime = formatRunningTime(t, getRunningTime(sectionSongs));
      const details = [section && name, date && formatDay(date, 'weekdayDayMonth'), runningTime];
      sheetSections.push({
        heading: toPrintable(section?.name ?? name),
        details: joinDetails(...details.map(text => text && toPrintable(text))),
        rows: yield* mapInSteps(sectionSongs, (song, index) => ({
          number: String((section?.startPosition ?? 0) + index + 1),
          title: toPrintable(song.title),
          key: toPrintable(song.key),
          // Common time goes without saying, and would cost every title some width.
          tempo: toPrintable(
            joinDetails(song.bpm?.toString(), song.meter !== '4/4' && formatMeter(t, song.meter)),
          ),
        })),
      });
    }
  }
  return { sections: sheetSections, unprintableTexts: [...unprintableTexts] };
}
