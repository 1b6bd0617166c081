import type { SetlistSpec } from '../../dev/library/buildLibrary';

export const FRIDAY_GIG: SetlistSpec = {
  name: 'Friday Gig',
  songs: [
    {
      title: 'Blue Road',
      artist: 'Copper Lane',
      startChord: 'Am7',
      key: 'G',
      bpm: 120,
      hint: 'Starts on the bass riff',
      notes: 'Capo 2',
    },
    { title: 'Low Tide', key: 'Em' },
    { title: 'Last Orders', bpm: 168, hint: 'Ring the bell' },
  ],
};

export const SCORED_GIG: SetlistSpec = {
  name: 'Sunday',
  songs: [
    { title: 'Café Lights', key: 'D', bpm: 88, lastScore: 5 },
    { title: 'Second Sunrise', lastScore: 2 },
    { title: 'Paper Lanterns', lastScore: 3 },
  ],
};
