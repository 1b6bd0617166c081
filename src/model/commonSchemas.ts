import { z } from 'zod';

export const idSchema = z.guid();

export const indexSchema = z.int().nonnegative();

/** UTC with milliseconds, as `Date.toISOString` writes it, so that timestamps sort as text. */
export const timestampSchema = z.iso.datetime({ precision: 3 });

export const localDateSchema = z.iso.date();

/** A value of the library's event counter, which orders events independently of the device clock. */
export const sequenceSchema = indexSchema;
