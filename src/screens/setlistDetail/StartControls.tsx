import { type ReactNode, useState } from 'react';

import { Button, PrimaryButton } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { useStartSession } from '../../components/session/useStartSession';
import { useTranslate } from '../../contexts/TranslationContext';
import { useNarrowLayout } from '../../hooks/useNarrowLayout';
import type { SetlistMode } from '../../model/playOrder';
import { countWeakScores } from '../../model/score';
import type { SetlistOverview } from '../../model/setlist';
import { useStackNavigation } from '../../navigation/routes';

const ORDER_OPTIONS = [
  { value: 'inOrder', icon: 'format-list-numbered' },
  { value: 'shuffle', icon: 'shuffle-variant' },
  { value: 'hard', icon: 'fire' },
] as const;

export function StartControls({ setlist }: { setlist: SetlistOverview }): ReactNode {
  const { id: setlistId, scoreCounts, songCount } = setlist;
  const t = useTranslate();
  const navigation = useStackNavigation();
  const isNarrow = useNarrowLayout();
  const [mode, setMode] = useState<SetlistMode>('inOrder');
  const startSession = useStartSession();
  const weakCount = countWeakScores(scoreCounts);
  const isEmpty = songCount === 0;

  return (
    <>
      <ButtonRow>
        <Button
          variant={isEmpty ? 'filled' : 'neutral'}
          icon="plus"
          label={t('setlistDetail.addSong')}
          isIconOnly={isNarrow && !isEmpty}
          onPress={() => navigation.navigate('SongEditor', { setlistId })}
        />
        <Button
          variant="accent"
          label={t('setlistDetail.practiceWeak', { weakCount })}
          disabled={weakCount === 0}
          onPress={() => startSession({ setlistId, mode: 'retry' })}
        />
      </ButtonRow>
      {!isEmpty && (
        <SegmentedControl
          label={t('setlistDetail.order')}
          options={ORDER_OPTIONS.map(option => ({ ...option, label: t(`modes.${option.value}`) }))}
          selectedValue={mode}
          onSelect={setMode}
        />
      )}
      <PrimaryButton
        icon="play"
        label={t('setlistDetail.start')}
        disabled={isEmpty}
        onPress={() => startSession({ setlistId, mode })}
      />
    </>
  );
}
