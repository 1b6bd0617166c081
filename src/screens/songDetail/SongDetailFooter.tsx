import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, PrimaryButton } from '../../components/controls/Button';
import { useStartSession } from '../../components/session/useStartSession';
import { useTranslate } from '../../contexts/TranslationContext';
import { useNarrowLayout } from '../../hooks/useNarrowLayout';
import { usePhoneLandscape } from '../../hooks/usePhoneLandscape';
import type { Song } from '../../model/song';
import { useStackNavigation } from '../../navigation/routes';
import { Column } from '../../theme/layout';

/** `copy` represents the song in the editor and in Play. */
export function SongDetailFooter({ copy }: { copy: Song }): ReactNode {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const startSession = useStartSession();
  const isRow = !usePhoneLandscape();
  const isNarrow = useNarrowLayout();

  return (
    <Column style={isRow && styles.row}>
      <Button
        icon="pencil-outline"
        label={t('songDetail.edit')}
        isIconOnly={isRow && isNarrow}
        onPress={() =>
          navigation.navigate('SongEditor', { setlistId: copy.setlistId, songId: copy.id })
        }
        style={styles.edit}
      />
      <PrimaryButton
        icon="play"
        fontSize={20}
        label={t('songDetail.practice')}
        onPress={() => startSession({ setlistId: null, mode: 'single', songOrder: [copy.id] })}
        style={isRow && styles.practice}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  edit: { paddingHorizontal: 13 },
  practice: { flex: 1 },
});
