import type { TFunction } from 'i18next';

import { truncateText } from '../model/text';
import type { SpreadsheetError } from './errors';
import { type ColumnField, isExportField } from './fields';
import { LIMIT_VALUES } from './limits';
import type { Preview } from './parse/preview';
import type { Problem } from './parse/problems';
import type { IgnoredReason } from './parse/readSheet';
import type { ImportMode } from './plan/plan';

type Translate = TFunction<'spreadsheet'>;

export interface Explanation {
  title: string;
  /** The cause, or what to do next. */
  detail: string;
}

const MAX_EXCERPT_LENGTH = 30;

/** In the order in which they best explain a file with no songs. */
const EMPTY_PREVIEW_REASONS: readonly IgnoredReason[] = ['noSongs', 'noTitleColumn', 'hidden'];

/** Returns cell text as one short line. */
export function createExcerpt(text: string): string {
  const line = text.replace(/\s+/g, ' ');
  const excerpt = truncateText(line, MAX_EXCERPT_LENGTH);
  return excerpt === line ? line : `${excerpt}…`;
}

export function formatField(t: Translate, field: ColumnField): string {
  return isExportField(field) ? t(`song.fields.${field}`, { ns: 'app' }) : t(`fields.${field}`);
}

/** `mode` matters for an invalid cell: an update keeps the stored value instead of emptying it. */
export function formatProblem(t: Translate, problem: Problem, mode: ImportMode = 'create'): string {
  const message = formatRowProblem(t, problem, mode);
  const { sheetName } = problem;
  return sheetName === null ? message : t('problemInSheet', { sheetName, message });
}

function formatRowProblem(t: Translate, problem: Problem, mode: ImportMode): string {
  const row = problem.rowNumber;
  switch (problem.code) {
    case 'invalidCell':
      return t(mode === 'update' ? 'problems.invalidCellInUpdate' : 'problems.invalidCell', {
        row,
        field: formatField(t, problem.field),
        text: createExcerpt(problem.text),
      });
    case 'truncated':
      return t('problems.truncated', {
        row,
        field: formatField(t, problem.field),
        maxLength: problem.maxLength,
      });
    case 'duplicateColumn':
      return t('problems.duplicateColumn', {
        row,
        letter: problem.letter,
        text: createExcerpt(problem.text),
      });
    case 'ambiguousDate':
    case 'assumedHeading':
    case 'possibleHeading':
    case 'repeatedTitles':
      return t(`problems.${problem.code}`, { row, text: createExcerpt(problem.text) });
    case 'hiddenRows':
      return t('problems.hiddenRows', { row, count: problem.count });
    default:
      return t(`problems.${problem.code}`, { row });
  }
}

export function formatRefusal(
  t: Translate,
  { code, rowNumber }: Pick<SpreadsheetError, 'code' | 'rowNumber'>,
): Explanation {
  const isUnreadable = code === 'unreadable' || code === 'unclosedQuote';
  return {
    title: t(isUnreadable ? 'unreadableTitle' : 'tooLargeTitle'),
    detail: t(`refusals.${code}`, { ...LIMIT_VALUES, row: rowNumber }),
  };
}

/** Explains a `preview` whose `songCount` is 0. */
export function formatEmptyPreview(t: Translate, { sheets }: Preview): Explanation {
  const reason = EMPTY_PREVIEW_REASONS.find(candidate =>
    sheets.some(sheet => sheet.ignoredReason === candidate),
  );
  return { title: t('emptyPreviewTitle'), detail: t(`emptyPreview.${reason ?? 'empty'}`) };
}

export function formatIgnoredSheet(t: Translate, sheetName: string, reason: IgnoredReason): string {
  return t(`ignoredSheets.${reason}`, { sheetName });
}
