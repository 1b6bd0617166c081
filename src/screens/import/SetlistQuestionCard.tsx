import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { useDialogs } from '../../components/dialogs/useDialogs';
import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { SetlistBadge } from '../../components/setlist/SetlistBadge';
import { SetlistChoiceRow } from '../../components/setlist/SetlistChoiceRow';
import { useTranslate } from '../../contexts/TranslationContext';
import type { SetlistQuestion } from '../../exchange/plan/matchSetlists';
import type { PositionedSetlist } from '../../queries/useImportLibrary';
import { Card } from '../../theme/layout';
import { BodyText } from '../../theme/typography';

interface SetlistQuestionCardProps {
  question: SetlistQuestion<PositionedSetlist>;
  unnamedSetlists: readonly PositionedSetlist[];
  onAnswer(setlistId: string | null): void;
}

/** Further setlists are in a menu. */
const MAX_LISTED_COUNT = 4;

export function SetlistQuestionCard({
  question: { name, cause, candidates, choice },
  unnamedSetlists,
  onAnswer,
}: SetlistQuestionCardProps): ReactNode {
  const t = useTranslate();
  const { showMenu } = useDialogs();
  const label = t(cause === 'unmatched' ? 'import.noSuchSetlist' : 'import.whichSetlist', { name });
  const allSetlists = cause === 'unmatched' ? unnamedSetlists : candidates;
  const listedSetlists = [...new Set(candidates.slice(0, MAX_LISTED_COUNT).concat(choice ?? []))];

  function describeSetlist({ position, songCount }: PositionedSetlist): string {
    const songs = t('common.songCount', { count: songCount });
    return t('import.candidate', { position: position + 1, songs });
  }

  async function chooseSetlist(): Promise<void> {
    const setlistId = await showMenu({
      title: t('import.whichSetlist', { name }),
      items: allSetlists.map(setlist => ({
        value: setlist.id,
        label: setlist.name,
        description: describeSetlist(setlist),
        leading: <SetlistBadge setlist={setlist} size={30} />,
        isCurrent: setlist === choice,
      })),
    });
    if (setlistId !== null) {
      onAnswer(setlistId);
    }
  }

  return (
    <Card>
      <BodyText weight="medium" color={choice === undefined ? 'hint' : 'ink'}>
        {label}
      </BodyText>
      <View role="radiogroup" aria-label={label}>
        {listedSetlists.map(setlist => (
          <SetlistChoiceRow
            key={setlist.id}
            setlist={setlist}
            description={describeSetlist(setlist)}
            isChecked={setlist === choice}
            onPress={() => onAnswer(setlist.id)}
          />
        ))}
        <ChoiceRow
          role="radio"
          label={t('setlistEditor.newTitle')}
          isChecked={choice === null}
          onPress={() => onAnswer(null)}
        />
      </View>
      {allSetlists.length > listedSetlists.length && (
        <Button label={t('import.chooseSetlist')} onPress={chooseSetlist} />
      )}
    </Card>
  );
}
