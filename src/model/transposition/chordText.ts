/** One note of a key or a chord, as typed. */
export interface NoteToken {
  /** A letter or a solfège syllable. */
  name: string;
  accidental: string;
  /** The mode or the chord quality. */
  suffix: string;
  /** The note follows a slash. */
  isBass: boolean;
}

const LETTERS = 'a-zà-ÿ';
const NAME = 'd[oó]|r[eé]|mi|f[aá]|sol|l[aá]|si|ut|[a-h]';
const ACCIDENTAL_WORD = '[ -]?(?:sharp|flat|s[ou]stenido|di[eè]se|b[eé]mol)';
// Only a syllable takes a detached "b": in "A b" it is a second note.
const ACCIDENTAL = `${ACCIDENTAL_WORD}| ?[#♯♭]|(?<=[${LETTERS}]{2}) b|b|is|es|s`;
const MODE_WORD = '[ -]?(?:ma[jyi]or|majeur|m[ie]nor|mineur|dur|moll|maj|min|m)';
const QUALITY = 'ma|mi|dim|aug|sus|add|alt|[oøΔ]|[(/,]?[#b♯♭]\\d|\\d';
const NOTE_PATTERN = new RegExp(
  `(?<![${LETTERS}\\d])(${NAME})(${ACCIDENTAL}|)((?:${MODE_WORD}|${QUALITY})*)(?![${LETTERS}])`,
  'gi',
);
const ANNOTATION_PATTERN = /[ck]apo|cejilla|maj|add|sus|omit|no/gi;

/** Returns no notes for prose such as "A cappella" or "Drop D". */
export function findNotes(text: string): NoteToken[] {
  const remainder = text.replace(NOTE_PATTERN, '').replace(ANNOTATION_PATTERN, '');
  if (/\p{L}/u.test(remainder)) {
    return [];
  }
  return Array.from(text.matchAll(NOTE_PATTERN), match => ({
    name: match[1]!,
    accidental: match[2]!,
    suffix: match[3]!,
    isBass: text[match.index - 1] === '/',
  }));
}

/** Replaces the name and accidental of each note with the item of `spellings` at the same index. */
export function replaceNotes(text: string, spellings: readonly string[]): string {
  let noteIndex = 0;
  return text.replace(NOTE_PATTERN, (note, _name, _accidental, suffix) => {
    const spelling = spellings[noteIndex++];
    return spelling === undefined ? note : spelling + suffix;
  });
}
