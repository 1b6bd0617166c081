/** Fictional songs for the illustrations. */
export const SAMPLE_SONGS = [
  { title: 'Blue Road', artist: 'Copper Lane', key: 'G', bpm: 72, lengthSeconds: 220, score: 5 },
  { title: 'Low Tide', artist: 'Fen', key: 'F#m', bpm: 168, lengthSeconds: 255, score: 2 },
  { title: 'Kite Season', artist: 'Marlow', key: 'Bb', bpm: 84, lengthSeconds: 210, score: null },
] as const;
