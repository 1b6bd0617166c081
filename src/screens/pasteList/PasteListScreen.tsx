import { type ReactNode, useState } from 'react';
import { FlatList } from 'react-native';

import { PrimaryButton } from '../../components/controls/Button';
import { Header } from '../../components/layout/Header';
import { LIST_BATCHING } from '../../components/layout/listBatching';
import { Screen } from '../../components/layout/Screen';
import { useTranslate } from '../../contexts/TranslationContext';
import type { RouteProps } from '../../navigation/routes';
import { PaddedColumn } from '../../theme/layout';
import {
  applyChoices,
  buildReviewedSet,
  countSectionSongs,
  type LineChoice,
  type ReviewedLine,
} from './lineChoices';
import { HeadingRow, LineRow } from './LineRow';
import { ListNotices } from './ListNotices';
import { NameField } from './NameField';
import { PasteField } from './PasteField';
import { PasteIntro } from './PasteIntro';
import { ReadingChoices } from './ReadingChoices';
import { useImportPastedSet } from './useImportPastedSet';
import { useLineMenu } from './useLineMenu';
import { usePastedList } from './usePastedList';
import { useSetlistName } from './useSetlistName';

/** Up to this length, a spinner would only flicker with each keystroke. */
const MAX_IMMEDIATE_LENGTH = 5000;

export function PasteListScreen({ route: { params } }: RouteProps<'PasteList'>): ReactNode {
  const t = useTranslate();
  const showLineMenu = useLineMenu();
  const initialText = params?.text ?? '';
  const [text, setText] = useState(initialText);
  const [options, setOptions] = useState({
    isSwapped: false,
    roundsBpm: false,
    keepsRepeats: false,
  });
  const [choices, setChoices] = useState<ReadonlyMap<string, LineChoice>>(new Map());
  const { list, refusal, isPending } = usePastedList(text, options);
  const hasText = text.trim() !== '';

  const lines = applyChoices(list.lines, choices);
  const set = buildReviewedSet(lines);
  const songCounts = countSectionSongs(lines);
  const name = useSetlistName(set.name || (params?.name ?? ''), set.date);
  const isEdited = text !== initialText || name.isEdited || choices.size > 0;
  const { isImporting, importSet } = useImportPastedSet(hasText && isEdited);

  async function correctLine(line: ReviewedLine): Promise<void> {
    const choice = await showLineMenu(line);
    if (choice) {
      setChoices(previous => new Map(previous).set(line.id, choice));
    }
  }

  const form = (
    <PaddedColumn gap={hasText ? 8 : 16}>
      <PasteField text={text} onChangeText={setText} />
      {!hasText && <PasteIntro />}
      {lines.length > 0 && <NameField name={name} />}
      <ReadingChoices list={{ ...list, lines }} options={options} onChange={setOptions} />
      <ListNotices list={list} lines={lines} refusal={refusal} />
    </PaddedColumn>
  );

  const importButton = (
    <PrimaryButton
      label={
        set.songs.length > 0 ? t('paste.confirm', { count: set.songs.length }) : t('import.title')
      }
      disabled={set.songs.length === 0}
      isLocked={isPending}
      isBusy={isImporting || (isPending && text.length > MAX_IMMEDIATE_LENGTH)}
      onPress={() => importSet({ ...set, name: name.value })}
    />
  );

  return (
    <Screen header={<Header title={t('paste.title')} />} footer={importButton}>
      <FlatList
        {...LIST_BATCHING}
        data={lines}
        keyboardShouldPersistTaps="handled"
        // On Android, clipping would detach the focused input.
        removeClippedSubviews={false}
        ListHeaderComponent={form}
        renderItem={({ item }) =>
          item.role === 'heading' ? (
            <HeadingRow line={item} songCount={songCounts.get(item.id)!} onPress={correctLine} />
          ) : (
            <LineRow line={item} onPress={correctLine} />
          )
        }
      />
    </Screen>
  );
}
