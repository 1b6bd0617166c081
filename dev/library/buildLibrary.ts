import { createEmptyLibrary, type Library } from '../../src/model/library';
import type { LocalDate } from '../../src/model/localDate';
import type { SectionFields } from '../../src/model/section';
import { getRotationColor, type SetlistColor } from '../../src/model/setlist';
import { EMPTY_SONG_FIELDS, type Song } from '../../src/model/song';
import { getSongIdentity } from '../../src/model/songIdentity';
import { createId, createSeededRandom } from './seededRandom';
import { simulatePerformance, simulateSessions } from './simulateSessions';

export interface SetlistSpec {
  name: string;
  color?: SetlistColor;
  date?: LocalDate;
  /** Simulates a performance on `date`. */
  isPerformed?: boolean;
  sections?: SectionFields[];
  songs: (Pick<Song, 'title'> & Partial<Song>)[];
  /** The number of past sessions to simulate. They set the songs' scores. */
  sessionCount?: number;
  /** The sessions are spread evenly over this many days before today. */
  historyDayCount?: number;
}

const DEFAULT_HISTORY_DAY_COUNT = 24;

/** Builds a valid library. The same `seed` gives the same ids and scores. */
export function buildLibrary(specs: readonly SetlistSpec[], seed = 1): Library {
  const random = createSeededRandom(seed);
  const library = createEmptyLibrary();
  const updatedAt = new Date().toISOString();

  specs.forEach((spec, setlistIndex) => {
    const { sessionCount = 0, historyDayCount = DEFAULT_HISTORY_DAY_COUNT } = spec;
    const setlistId = createId(random);
    library.setlists.push({
      id: setlistId,
      name: spec.name,
      color: spec.color ?? getRotationColor(setlistIndex),
      date: spec.date ?? null,
      position: setlistIndex,
      createdAt: updatedAt,
      updatedAt,
    });
    const songs = spec.songs.map((values, position): Song => {
      const song = {
        ...EMPTY_SONG_FIELDS,
        lastScore: null,
        scoreSequence: 0,
        editSequence: 0,
        ...values,
      };
      return {
        ...song,
        id: createId(random),
        identity: getSongIdentity(song),
        setlistId,
        position,
        updatedAt,
      };
    });
    library.songs.push(...songs);
    spec.sections?.forEach((section, position) => {
      library.sections.push({ ...section, id: createId(random), setlistId, position });
    });
    simulateSessions(library, songs, { sessionCount, historyDayCount }, random);
    if (spec.date && spec.isPerformed) {
      simulatePerformance(library, songs, spec.date, random);
    }
  });
  library.sessions.sort((a, b) => a.sequence - b.sequence);
  return library;
}
