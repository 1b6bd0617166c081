import { isEmptyValue, type SongFields } from '../../model/song';

export const FACT_FIELDS = {
  startChord: { labelKey: 'play.chord', icon: 'piano' },
  key: { labelKey: 'song.fields.key', icon: 'music-clef-treble' },
  bpm: { labelKey: 'song.fields.bpm', icon: 'metronome' },
} as const;

export const FACT_ICON_SIZE = 20;
export const FACT_ICON_WIDTH = FACT_ICON_SIZE + 4;

export type FactField = keyof typeof FACT_FIELDS;

const FIELD_ORDER = Object.keys(FACT_FIELDS) as FactField[];

/** Returns the facts that `song` has a value for. */
export function listFactFields(song: Pick<SongFields, FactField>): FactField[] {
  return FIELD_ORDER.filter(field => !isEmptyValue(song[field]));
}
