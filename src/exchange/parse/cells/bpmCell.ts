import { bpmTextSchema } from '../../../model/songSchemas';

const APPROXIMATION_PATTERN = /^(?:[~≈]|ca?\.) ?/;
const DECIMAL_PATTERN = /^\d+[.,]\d+/;

/** Returns null when `text` is no valid BPM. A decimal such as 96.5 is valid only with `rounds`. */
export function parseBpmCell(text: string, rounds: boolean): number | null {
  const numberText = text.replace(APPROXIMATION_PATTERN, '');
  const bpmText = rounds
    ? numberText.replace(DECIMAL_PATTERN, decimal => Number(decimal.replace(',', '.')).toFixed(0))
    : numberText;
  return bpmTextSchema.safeParse(bpmText).data ?? null;
}
