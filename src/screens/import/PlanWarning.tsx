import type { ReactNode } from 'react';

import { Notice } from '../../components/layout/Notice';
import { useTranslate } from '../../contexts/TranslationContext';
import type { ImportPlanState } from './useImportPlan';

/** What the user should know before confirming. Shown beside the confirm button. */
export function PlanWarning({ plan }: ImportPlanState): ReactNode {
  const t = useTranslate();
  const [name] = plan.duplicateSetNames;

  if (!plan.isComplete) {
    return <Notice level="warning" message={t('import.unanswered')} />;
  }
  if (plan.duplicateSongCount > 0) {
    return (
      <Notice
        level="warning"
        message={t('import.duplicates', { count: plan.duplicateSongCount })}
      />
    );
  }
  return (
    name !== undefined && <Notice level="warning" message={t('import.duplicateName', { name })} />
  );
}
