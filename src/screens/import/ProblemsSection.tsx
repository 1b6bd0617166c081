import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/layout/Notice';
import { Section } from '../../components/layout/Section';
import { useTranslate } from '../../contexts/TranslationContext';
import { formatProblem } from '../../exchange/messages';
import type { Problem } from '../../exchange/parse/problems';
import type { ImportMode } from '../../exchange/plan/plan';
import { joinLabels } from '../../locales/formatters';
import { PagedItems } from './PagedItems';

interface ProblemsSectionProps {
  problems: readonly Problem[];
  mode: ImportMode;
}

export function describeProblemCounts(t: TFunction, problems: readonly Problem[]): string {
  const errorCount = problems.filter(problem => problem.level === 'error').length;
  const warningCount = problems.length - errorCount;
  return joinLabels(
    errorCount > 0 && t('import.skippedCount', { count: errorCount }),
    warningCount > 0 && t('import.warningCount', { count: warningCount }),
  );
}

export function ProblemsSection({ problems, mode }: ProblemsSectionProps): ReactNode {
  const t = useTranslate();
  const { t: tSpreadsheet } = useTranslation('spreadsheet');
  if (problems.length === 0) {
    return null;
  }

  return (
    <Section title={describeProblemCounts(t, problems)}>
      <PagedItems
        items={problems}
        initialCount={5}
        renderItem={problem => (
          <Notice level={problem.level} message={formatProblem(tSpreadsheet, problem, mode)} />
        )}
      />
    </Section>
  );
}
