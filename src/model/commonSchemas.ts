import { z } from 'zod';

export const idSchema = z.guid();

export const indexSchema = z.int().nonnegative();

/** UTC with milliseconds, as `Date.toISOString` writes it, so that timestamps sort as text. */
export const timestampSchema = z.iso.datetime({ precision: 3 });
