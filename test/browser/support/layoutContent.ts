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
  meter: '12/8 in 4',
  lengthSeconds: 7200,
  hint: createText(500),
  notes: createText(4000),
};

/** Wide capitals and long single words. */
const WIDE_SONGS = ['WONDERWALL', 'Weihnachtsbäckerei', 'WOMANWOMANWOMANWOMANWOMAN'].map(title => ({
  title,
  artist: 'WOMACK & WOMACK',
  startChord: 'F#m7',
  key: 'F#m',
  bpm: 174,
  lengthSeconds: 258,
  hint: 'Starts on the bass riff, then “Down by the water”',
  notes: 'Capo 2. Drums in at bar 5. Stop after the second chorus, hold four bars.',
}));

/** The first setlist of each library. Its name and its song titles start with W. */
export const LAYOUT_SETLISTS = {
  shortest: { name: 'W', songs: Array(3).fill({ title: 'W' }) },
  wide: { name: 'Weihnachtskonzert', songs: WIDE_SONGS, sessionCount: 2 },
  longest: { name: createText(60), songs: Array(3).fill(LONGEST_SONG), sessionCount: 60 },
};
