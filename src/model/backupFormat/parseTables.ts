import { z } from 'zod';

import { countRows } from '../library';
import { createProgressCounter, type ProgressListener, splitIntoBatches } from '../taskProgress';

/**
 * Like `schema.parse(tables)`, but in batches. It replaces the rows in place, because a second copy
 * of a large library would double the memory in use.
 */
export async function parseTables<Schema extends z.ZodObject<Record<string, z.ZodArray>>>(
  schema: Schema,
  tables: Record<string, unknown[]>,
  onProgress: ProgressListener,
): Promise<z.output<Schema>> {
  const addProgress = createProgressCounter(countRows(tables), onProgress);
  for (const [name, tableSchema] of Object.entries(schema.shape)) {
    const compiledSchema = z.compile(tableSchema);
    const rows = tables[name]!;
    let start = 0;
    for (const batch of splitIntoBatches(rows)) {
      rows.splice(start, batch.length, ...compiledSchema.parse(batch));
      start += batch.length;
      await addProgress(batch.length);
    }
  }
  return tables as z.output<Schema>;
}
