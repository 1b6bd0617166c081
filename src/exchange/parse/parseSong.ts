import { z } from 'zod';

import {
  SONG_FIELDS,
  SONG_TEXT_MAX_LENGTHS,
  type SongField,
  type SongFields,
  type SongInput,
  songInputSchema,
} from '../../model/song';
import { normalizeText, truncateText } from '../../model/text';
import type { TableRow } from '../table';
import type { Layout } from './layout';
import type { ProblemDetail, ProblemReporter } from './problems';

export interface ParsedSong {
  rowNumber: number;
  fields: SongFields;
  /** Fields with no column or an invalid cell. Empty in `fields`; an update never writes them. */
  missingFields: SongField[];
}

// Validates a row five times faster than the uncompiled schema when there is no JIT.
const compiledSongSchema = z.compile(songInputSchema);

/** Returns null, after reporting an error, when `row` has no title. */
export function parseSong(
  row: TableRow,
  layout: Layout,
  reportProblem: ProblemReporter,
): ParsedSong | null {
  const input = {} as SongInput;
  const missingFields: SongField[] = [];
  const warnings: ProblemDetail[] = [];

  for (const field of SONG_FIELDS) {
    const columnIndex = layout.columnIndexes[field];
    input[field] = '';
    if (columnIndex === undefined) {
      missingFields.push(field);
    } else if (row.errorColumnIndexes?.includes(columnIndex)) {
      missingFields.push(field);
      warnings.push({ code: 'invalidCell', field, text: row.cells[columnIndex]! });
    } else {
      input[field] = row.cells[columnIndex] ?? '';
    }
  }

  let result = compiledSongSchema.safeParse(input);
  if (!result.success) {
    const invalidFields = new Set(result.error.issues.map(issue => issue.path[0] as SongField));
    for (const field of invalidFields) {
      if (field === 'bpm' || field === 'meter' || field === 'lengthSeconds') {
        missingFields.push(field);
        warnings.push({ code: 'invalidCell', field, text: input[field].trim() });
        input[field] = '';
      } else {
        const maxLength = SONG_TEXT_MAX_LENGTHS[field];
        warnings.push({ code: 'truncated', field, maxLength });
        input[field] = truncateText(normalizeText(input[field]), maxLength);
      }
    }
    result = compiledSongSchema.safeParse(input);
  }

  // An empty title is the only issue that the corrections above leave.
  if (!result.success) {
    reportProblem({ code: 'missingTitle' });
    return null;
  }
  warnings.forEach(reportProblem);
  return { rowNumber: row.rowNumber, fields: result.data, missingFields };
}
