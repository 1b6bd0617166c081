import type { SetlistSpec } from '../../../dev/library/buildLibrary';

function createText(length: number) {
  const text = 'Whatever Happened on the Long Way Home '.repeat(length);
  return `${text.slice(0, length - 2)}WW`;
}

export const LONGEST_SONG = {
  title: createText(120),
  artist: createText(120),
  startChord: 'C#m7b5/G#add',
  key: 'Gis-Moll/H#m',
  bpm: 300,
  hint: createText(500),
  notes: createText(4000),
};

/** The first setlist of each library. Its name and its song titles start with W. */
export const LAYOUT_SETLISTS: Record<string, SetlistSpec> = {
  shortest: { name: 'W', songs: Array(3).fill({ title: 'W' }) },
  longest: { name: createText(60), songs: Array(3).fill(LONGEST_SONG), sessionCount: 500 },
};
