import type { SetlistSpec } from '../../dev/library/buildLibrary';

const BLUE_ROAD = {
  title: 'Blue Road',
  artist: 'Copper Lane',
  key: 'Em',
  bpm: 124,
  lengthSeconds: 180,
  hint: 'Bass riff',
  notes: 'Capo 2',
};

/** "Blue Road" starts three setlists. It has its own key in "Wedding", and its own BPM in "Trio". */
export const SHARED_SONG_SETLISTS: SetlistSpec[] = [
  {
    name: 'Friday',
    songs: [
      { ...BLUE_ROAD, lastScore: 2, scoreSequence: 2 },
      { title: 'Low Tide', artist: 'Ash', key: 'C', bpm: 140, lastScore: 5 },
    ],
  },
  { name: 'Wedding', songs: [{ ...BLUE_ROAD, key: 'Dm', lastScore: 4, scoreSequence: 1 }] },
  { name: 'Trio', songs: [{ ...BLUE_ROAD, bpm: 92 }, { title: 'Anchor' }] },
  { name: 'Empty', songs: [] },
];
