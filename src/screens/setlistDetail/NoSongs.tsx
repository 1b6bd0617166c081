import type { ReactNode } from 'react';

import { Button } from '../../components/controls/Button';
import { ListIllustration } from '../../components/illustrations/ListIllustration';
import { EmptyState } from '../../components/layout/EmptyState';
import { ScoreDot } from '../../components/song/ScoreDot';
import { useTranslate } from '../../contexts/TranslationContext';
import { useNarrowLayout } from '../../hooks/useNarrowLayout';
import { useStackNavigation } from '../../navigation/routes';
import { useHasSongsInOtherSetlists } from '../../queries/useRepertoire';

export function NoSongs({ setlistId }: { setlistId: string }): ReactNode {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const isNarrow = useNarrowLayout();
  const hasOtherSongs = useHasSongsInOtherSetlists(setlistId);

  return (
    <EmptyState
      title={t('setlistDetail.emptyTitle')}
      message={t('setlistDetail.emptyMessage')}
      illustration={
        !isNarrow && (
          <ListIllustration>
            <ScoreDot score={null} />
            <ScoreDot score={null} />
            <ScoreDot score={null} />
          </ListIllustration>
        )
      }
    >
      {hasOtherSongs && (
        <Button
          icon="playlist-plus"
          label={t('setlistMenu.actions.addFromOtherSets')}
          onPress={() => navigation.navigate('AddSongs', { setlistId })}
        />
      )}
    </EmptyState>
  );
}
