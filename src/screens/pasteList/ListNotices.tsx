import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/layout/Notice';
import { useTranslate } from '../../contexts/TranslationContext';
import type { SpreadsheetError } from '../../exchange/errors';
import { LIMIT_VALUES } from '../../exchange/limits';
import { createExcerpt, formatProblem } from '../../exchange/messages';
import type { TextList } from '../../exchange/parse/text/textList';
import { joinDetails } from '../../locales/formatters';
import { Caption } from '../../theme/typography';
import { countRecurringSongs, type ReviewedLine } from './lineChoices';

interface ListNoticesProps {
  list: TextList;
  lines: readonly ReviewedLine[];
  refusal: SpreadsheetError | null;
}

const MAX_PROBLEM_COUNT = 5;
const MAX_COLUMN_COUNT = 20;

/** Says why the text was refused, what was not read, and what awaits an answer. */
export function ListNotices({
  list: { problems, ignoredColumns, repeatedSongCount },
  lines,
  refusal,
}: ListNoticesProps): ReactNode {
  const t = useTranslate();
  const { t: translateSpreadsheet } = useTranslation('spreadsheet');

  if (refusal) {
    const message =
      refusal.code === 'unreadable' ? t('paste.unreadable') : t('paste.tooLarge', LIMIT_VALUES);
    return <Notice level="error" message={message} />;
  }
  const columns = ignoredColumns.slice(0, MAX_COLUMN_COUNT).map(createExcerpt).join(', ');
  // A list that is repeated unchanged has its own choice.
  const duplicateCount = repeatedSongCount > 0 ? 0 : countRecurringSongs(lines);
  const warnings = [
    duplicateCount > 0 && t('paste.duplicates', { songCount: duplicateCount }),
    columns !== '' && t('paste.ignoredColumns', { columns }),
    ...problems
      .slice(0, MAX_PROBLEM_COUNT)
      .map(problem => formatProblem(translateSpreadsheet, problem)),
    problems.length > MAX_PROBLEM_COUNT &&
      t('paste.moreProblems', { hiddenCount: problems.length - MAX_PROBLEM_COUNT }),
  ].filter(Boolean);
  const questionCount = lines.filter(line => line.hasOpenQuestion).length;
  const omittedCount = lines.filter(line => line.role === 'omitted').length;
  const summary = joinDetails(
    questionCount > 0 && t('paste.questionCount', { count: questionCount }),
    omittedCount > 0 && t('paste.omittedCount', { count: omittedCount }),
  );
  return (
    <>
      {warnings.length > 0 && <Notice level="warning" message={warnings.join('\n')} />}
      {summary !== '' && (
        <Caption weight="medium" color={questionCount > 0 ? 'hint' : 'muted'}>
          {summary}
        </Caption>
      )}
    </>
  );
}
