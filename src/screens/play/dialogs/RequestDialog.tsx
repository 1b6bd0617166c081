import { type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RepertoireList } from '../../../components/song/RepertoireList';
import { RepertoireSearchField } from '../../../components/song/RepertoireSearchField';
import { useTranslate } from '../../../contexts/TranslationContext';
import { useRepertoireSongs } from '../../../queries/useRepertoire';
import { PAGE_PADDING } from '../../../theme/metrics';
import { FullScreenDialog } from './FullScreenDialog';
import { SongChoiceRow } from './SongChoiceRow';

/** Searches the repertoire. `onClose` receives the chosen song's identity. */
export function RequestDialog({ onClose }: { onClose(identity: string | null): void }): ReactNode {
  const t = useTranslate();
  const [query, setQuery] = useState('');
  const results = useRepertoireSongs(useDeferredValue(query));

  return (
    <FullScreenDialog title={t('play.addRequest')} onCancel={() => onClose(null)}>
      <View style={styles.field}>
        <RepertoireSearchField query={query} onChangeQuery={setQuery} autoFocus />
      </View>
      <RepertoireList
        results={results}
        renderSong={song => <SongChoiceRow song={song} onPress={() => onClose(song.identity)} />}
      />
    </FullScreenDialog>
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: PAGE_PADDING, paddingBottom: 4 } });
