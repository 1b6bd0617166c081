// Validated without zod, because evaluating that library would delay the first screen.
export const LANGUAGES = ['en', 'es', 'de', 'fr', 'pt'] as const;
export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;
export const MIN_BEATS_PER_BAR = 1;
export const MAX_BEATS_PER_BAR = 12;
export const COUNT_IN_BAR_COUNTS = [1, 2, 4] as const;
export const PLAY_TEXT_SIZES = [28, 36, 44] as const;
export const SONG_SORTS = ['title', 'artist', 'key', 'bpm', 'score', 'lastPlayed'] as const;
export const PRACTICE_MINUTE_OPTIONS = [10, 20, 30, 60] as const;

interface Field<Value> {
  defaultValue: Value;
  isValid(value: unknown): boolean;
}

type Fields = Record<string, Field<unknown>>;
type FieldValues<Shape extends Fields> = { [Key in keyof Shape]: Shape[Key]['defaultValue'] };

function createChoiceField<Value>(options: readonly Value[], defaultValue: Value): Field<Value> {
  return { defaultValue, isValid: value => options.includes(value as Value) };
}

function isInRange(value: unknown, min: number, max: number): boolean {
  return typeof value === 'number' && value >= min && value <= max;
}

/** What the user chooses, and a backup holds. */
const PREFERENCE_FIELDS = {
  /** Null follows the device language. */
  language: createChoiceField([null, ...LANGUAGES], null),
  theme: createChoiceField(THEME_SETTINGS, 'system'),
  metronomeVolume: { defaultValue: 0.8, isValid: value => isInRange(value, 0, 1) },
  accentFirstBeat: createChoiceField([true, false], true),
  beatsPerBar: {
    defaultValue: 4,
    isValid: value =>
      Number.isInteger(value) && isInRange(value, MIN_BEATS_PER_BAR, MAX_BEATS_PER_BAR),
  },
  /** Null keeps the metronome running until it is stopped. */
  countInBars: createChoiceField([null, ...COUNT_IN_BAR_COUNTS], null),
  playTextSize: createChoiceField(PLAY_TEXT_SIZES, 28),
  /** In Perform, each song starts its count-in or click without a tap. */
  autoStartMetronome: createChoiceField([true, false], false),
  songSort: createChoiceField(SONG_SORTS, 'title'),
  practiceMinutes: createChoiceField(PRACTICE_MINUTE_OPTIONS, 20),
} satisfies Fields;

const TIMESTAMP_FIELD: Field<string | null> = {
  defaultValue: null,
  isValid: value => typeof value === 'string' && new Date(value).toJSON() === value,
};

const SETTING_FIELDS = { ...PREFERENCE_FIELDS, lastBackupAt: TIMESTAMP_FIELD };

export type Preferences = FieldValues<typeof PREFERENCE_FIELDS>;
export type Settings = FieldValues<typeof SETTING_FIELDS>;
export type SongSort = (typeof SONG_SORTS)[number];
export type Language = (typeof LANGUAGES)[number];

/** Drops unknown keys. Each field that is missing or invalid falls back to its default. */
function parseFields<Shape extends Fields>(fields: Shape, record: unknown): FieldValues<Shape> {
  const values: Record<string, unknown> = Object(record);
  return Object.fromEntries(
    Object.entries(fields).map(([key, { defaultValue, isValid }]) => [
      key,
      isValid(values[key]) ? values[key] : defaultValue,
    ]),
  ) as FieldValues<Shape>;
}

export function parsePreferences(record: unknown): Preferences {
  return parseFields(PREFERENCE_FIELDS, record);
}

export function parseSettings(record: unknown): Settings {
  return parseFields(SETTING_FIELDS, record);
}

export const DEFAULT_SETTINGS = parseSettings({});
