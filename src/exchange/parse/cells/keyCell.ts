import { formatKey, type KeyMode, parseKey } from '../../../model/musicalKey';

const PITCH_CLASS_PATTERN = /^(?:-1|\d|1[01])(?:[.,]0)?$/;
const TONIC_PATTERN = /^(?:[a-h]|do|r[eé]|mi|f[aá]|sol|l[aá]|si)(?:[#♯b♭]|[ie]?s)?$/i;
const CHURCH_MODE_PATTERN = /^(?:ion|d[oó]r|phr|fr[ií]g|l[yií]d|mix|aeol|[eéä][oó]l|l[oó][ck]r)/i;

/** Playlist exports write a key as 0 (C) to 11 (B), or as -1 when it is unknown. */
export function isPitchClass(text: string): boolean {
  return PITCH_CLASS_PATTERN.test(text);
}

function parseKeyMode(text: string): KeyMode | undefined {
  if (/^[01](?:[.,]0)?$/.test(text)) {
    return text.startsWith('1') ? 'major' : 'minor';
  }
  return text === '' ? undefined : parseKey(`C#${text}`)?.mode;
}

export function isKeyMode(text: string): boolean {
  return parseKeyMode(text) !== undefined || CHURCH_MODE_PATTERN.test(text);
}

/** Joins a key cell and a mode cell. Returns null for a pitch class that is unknown or has no mode. */
export function combineKey(keyText: string, modeText: string): string | null {
  const mode = parseKeyMode(modeText);
  if (isPitchClass(keyText)) {
    const pitchClass = parseInt(keyText, 10);
    return mode && pitchClass >= 0 ? formatKey({ pitchClass, mode }) : null;
  }
  // Some exports give both spellings, as in "C#/Db".
  const tonics = keyText.split('/');
  if (mode === 'major' || modeText === '' || !tonics.every(tonic => TONIC_PATTERN.test(tonic))) {
    return keyText;
  }
  return mode ? `${tonics[0]}m` : `${keyText} ${modeText}`;
}
