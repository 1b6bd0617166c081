// Separate from each field's other rules, so that displaying a value does not evaluate zod.
import { z } from 'zod';

import { parseMeter } from './meter';
import { SCORES } from './score';
import { MAX_LENGTH_SECONDS, parseLength } from './songLength';
import { type FieldErrorCode, isWithinLength, normalizeText } from './text';

export const scoreSchema = z.literal(SCORES);

/** Accepts only '' and canonical meters. Pass typed text through `parseMeter` first. */
export const meterSchema = z.string().refine(text => parseMeter(text) === text, 'invalidMeter');

export const lengthSchema = z
  .int('invalidLength' satisfies FieldErrorCode)
  .min(1)
  .max(MAX_LENGTH_SECONDS)
  .nullable();

/** Parses a length as typed in the editor, and empty text to null. */
export const lengthTextSchema = z
  .string()
  .trim()
  .transform(text => (text === '' ? null : parseLength(text)))
  .pipe(lengthSchema);

export function createTextSchema(maxCodePoints: number, normalize = normalizeText): z.ZodString {
  return z
    .string()
    .overwrite(normalize)
    .refine(text => isWithinLength(text, maxCodePoints), {
      error: 'tooLong' satisfies FieldErrorCode,
      params: { maxLength: maxCodePoints },
    });
}

export function createRequiredTextSchema(maxCodePoints: number): z.ZodString {
  return createTextSchema(maxCodePoints).min(1, 'required' satisfies FieldErrorCode);
}
