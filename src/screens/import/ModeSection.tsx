import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { Section } from '../../components/layout/Section';
import { SetlistBadge } from '../../components/setlist/SetlistBadge';
import { useTranslate } from '../../contexts/TranslationContext';
import type { SetlistQuestion } from '../../exchange/plan/matchSetlists';
import { OutlinedBox } from '../../theme/layout';
import { BodyText } from '../../theme/typography';
import type { ImportPlanState, ImportTarget } from './useImportPlan';

const MODES = ['create', 'merge', 'update'] as const;

interface TargetQuestionProps {
  question: SetlistQuestion<ImportTarget>;
  onAnswer(setlistId: string | null): void;
}

function TargetQuestion({ question, onAnswer }: TargetQuestionProps): ReactNode {
  const t = useTranslate();
  const { name, candidates, choice } = question;
  const label = t('import.whichSetlist', { name });

  return (
    <OutlinedBox
      role="radiogroup"
      aria-label={label}
      $color={choice === undefined ? 'warning' : 'line'}
    >
      <BodyText>{label}</BodyText>
      {candidates.map(setlist => (
        <ChoiceRow
          key={setlist.id}
          role="radio"
          label={setlist.name}
          description={t('import.candidate', {
            position: setlist.position + 1,
            songs: t('common.songCount', { count: setlist.songCount }),
          })}
          trailing={<SetlistBadge setlist={setlist} size={30} />}
          isChecked={choice === setlist.id}
          onPress={() => onAnswer(setlist.id)}
        />
      ))}
      <ChoiceRow
        role="radio"
        label={t('setlistEditor.newTitle')}
        isChecked={choice === null}
        onPress={() => onAnswer(null)}
      />
    </OutlinedBox>
  );
}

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
      {plan.questions.map(question => (
        <TargetQuestion
          key={question.name}
          question={question}
          onAnswer={setlistId =>
            updateOptions({ choices: new Map(options.choices).set(question.name, setlistId) })
          }
        />
      ))}
    </Section>
  );
}
