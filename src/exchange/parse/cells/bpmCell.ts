import { bpmTextSchema } from '../../../model/songSchemas';

const DECIMAL_PATTERN = /^\d+[.,]\d+/;

/** Returns null when `text` is no valid BPM. A decimal such as 96.5 is valid only with `rounds`. */
export function parseBpmCell(text: string, rounds: boolean): number | null {
  const bpmText = rounds
    ? text.replace(DECIMAL_PATTERN, decimal => Number(decimal.replace(',', '.')).toFixed(0))
    : text;
  return bpmTextSchema.safeParse(bpmText).data ?? null;
}
