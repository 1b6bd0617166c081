import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';

import { Notice } from '../../components/layout/Notice';
import { useTranslate } from '../../contexts/TranslationContext';
import { createExcerpt } from '../../exchange/messages';
import type { ImportPlanState } from './useImportPlan';

function getWarning(t: TFunction, { plan, options }: ImportPlanState): string | null {
  if (!plan.isComplete) {
    const { name } = plan.questions.find(question => question.choice === undefined)!;
    return t('import.unanswered', { name: createExcerpt(name) });
  }
  const unmatchedSet = plan.questions.find(question => !options.choices.has(question.name));
  if (unmatchedSet) {
    return t('import.addedAsNew', { name: createExcerpt(unmatchedSet.name) });
  }
  if (plan.update?.renameOffers.length && options.renamedSongIds.size === 0) {
    return t('import.renamesPending');
  }
  if (plan.duplicateSongCount > 0) {
    return t('import.duplicates', { count: plan.duplicateSongCount });
  }
  const [name] = plan.duplicateSetNames;
  return name === undefined ? null : t('import.duplicateName', { name: createExcerpt(name) });
}

/** What the user should know before confirming. Shown beside the confirm button. */
export function PlanWarning(props: ImportPlanState): ReactNode {
  const message = getWarning(useTranslate(), props);
  return message !== null && <Notice level="warning" message={message} />;
}
