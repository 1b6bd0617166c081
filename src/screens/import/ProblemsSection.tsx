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

export function ProblemsSection({ problems, mode }: ProblemsSectionProps): ReactNode {
  const t = useTranslate();
  const { t: tSpreadsheet } = useTranslation('spreadsheet');
  if (problems.length === 0) {
    return null;
  }
  const errorCount = problems.filter(problem => problem.level === 'error').length;
  const warningCount = problems.length - errorCount;

  return (
    <Section
      title={joinLabels(
        errorCount > 0 && t('import.skippedCount', { count: errorCount }),
        warningCount > 0 && t('import.warningCount', { count: warningCount }),
      )}
    >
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
