import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import type { ImportPlanState } from './useImportPlan';

/** What the user should know before confirming. Shown beside the confirm button. */
export function PlanWarning({ plan }: ImportPlanState): ReactNode {
  const { t } = useTranslation();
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
