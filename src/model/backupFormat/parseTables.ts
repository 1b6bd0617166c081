import { z } from 'zod';

import { mapInPhases, processBatches, type Steps } from '../steps';

/**
 * Like `schema.parse(tables)`, but in batches. It replaces the rows in place, because a second copy
 * of a large library would double the memory in use.
 */
export function* parseTables<Schema extends z.ZodObject<Record<string, z.ZodArray>>>(
  schema: Schema,
  tables: Record<string, unknown[]>,
): Steps<z.output<Schema>> {
  yield* mapInPhases(Object.entries(schema.shape), ([name, tableSchema]) => {
    const compiledSchema = z.compile(tableSchema);
    const rows = tables[name]!;
    return processBatches(rows, (batch, start) => {
      rows.splice(start, batch.length, ...compiledSchema.parse(batch));
    });
  });
  return tables as z.output<Schema>;
}
