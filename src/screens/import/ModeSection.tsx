import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { Section } from '../../components/layout/Section';
import { useTranslate } from '../../contexts/TranslationContext';
import { PagedItems } from './PagedItems';
import { SetlistQuestionCard } from './SetlistQuestionCard';
import type { ImportPlanState } from './useImportPlan';

const MODES = ['create', 'merge', 'update'] as const;

export function ModeSection({ options, plan, updateOptions }: ImportPlanState): ReactNode {
  const t = useTranslate();

  return (
    <Section title={t('import.modeTitle')}>
      <View role="radiogroup" aria-label={t('import.modeTitle')}>
        {MODES.map(mode => (
          <ChoiceRow
            key={mode}
            role="radio"
            label={t(`import.modes.${mode}.label`)}
            description={t(`import.modes.${mode}.description`)}
            isChecked={mode === options.mode}
            onPress={() => updateOptions({ mode })}
          />
        ))}
      </View>
      <PagedItems
        items={plan.questions}
        initialCount={5}
        renderItem={question => (
          <SetlistQuestionCard
            question={question}
            unnamedSetlists={plan.unnamedSetlists}
            onAnswer={setlistId =>
              updateOptions({ choices: new Map(options.choices).set(question.name, setlistId) })
            }
          />
        )}
      />
    </Section>
  );
}
