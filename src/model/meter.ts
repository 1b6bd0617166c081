export type BeatAccent = 'accent' | 'lightAccent' | 'plain';

/** The editor's choices. A song with no meter stores ''. */
export const COMMON_METERS = [
  '4/4',
  '3/4',
  '2/4',
  '2/2',
  '5/4',
  '6/4',
  '7/4',
  '5/8',
  '7/8',
  '6/8',
  '6/8 in 2',
  '9/8',
  '9/8 in 3',
  '12/8',
  '12/8 in 4',
] as const;

const COMPOUND_METERS = ['6/8', '9/8', '12/8'];
const BEATS_PER_GROUP = 3;
const METER_PATTERN = /^([1-9]|1[0-6])\s*[/⁄]\s*(2|4|8|16)(?:\s*in\s*(\d))?$/i;

/** Returns the canonical form of `text`: '' when it is blank, and null when it is not a meter. */
export function parseMeter(text: string): string | null {
  // NFKC decomposes "¾", which spreadsheets and chat apps substitute for "3/4".
  const normalizedText = text.normalize('NFKC').trim();
  const match = METER_PATTERN.exec(normalizedText);
  if (!match) {
    return normalizedText === '' ? '' : null;
  }
  const [, numerator, denominator, groupCount] = match;
  const signature = `${numerator}/${denominator}`;
  if (groupCount === undefined) {
    return signature;
  }
  const isValidGrouping =
    COMPOUND_METERS.includes(signature) &&
    Number(groupCount) * BEATS_PER_GROUP === Number(numerator);
  return isValidGrouping ? `${signature} in ${groupCount}` : null;
}

/** Returns one accent for each click of a bar. `beatsPerBar` applies only when `meter` is ''. */
export function getBarAccents(
  meter: string,
  beatsPerBar: number,
  accentFirstBeat: boolean,
): BeatAccent[] {
  const [, numerator, , groupCount] = METER_PATTERN.exec(meter) ?? [];
  const clickCount = Number(groupCount ?? numerator ?? beatsPerBar);
  const isCompound = COMPOUND_METERS.includes(meter);
  return Array.from({ length: clickCount }, (_value, beatIndex) => {
    if (beatIndex === 0 && accentFirstBeat) {
      return 'accent';
    }
    return isCompound && beatIndex % BEATS_PER_GROUP === 0 ? 'lightAccent' : 'plain';
  });
}
