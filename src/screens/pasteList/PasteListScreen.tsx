import { type ReactNode, useState } from 'react';
import { FlatList } from 'react-native';

import { PrimaryButton } from '../../components/controls/Button';
import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { Header } from '../../components/layout/Header';
import { LIST_BATCHING } from '../../components/layout/listBatching';
import { Screen } from '../../components/layout/Screen';
import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { useToday } from '../../hooks/useToday';
import { SETLIST_NAME_MAX_LENGTH } from '../../model/setlist';
import { normalizeText, truncateText } from '../../model/text';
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
import { useImportPastedSet } from './useImportPastedSet';
import { useLineMenu } from './useLineMenu';
import { usePastedList } from './usePastedList';

/** Up to this length, a spinner would only flicker with each keystroke. */
const MAX_IMMEDIATE_LENGTH = 5000;

function toSetlistName(text: string | null | undefined): string {
  return truncateText(normalizeText(text ?? ''), SETLIST_NAME_MAX_LENGTH);
}

export function PasteListScreen({ route: { params } }: RouteProps<'PasteList'>): ReactNode {
  const t = useTranslate();
  const { formatDay } = useFormatters();
  const today = useToday();
  const showLineMenu = useLineMenu();
  const initialText = params?.text ?? '';
  const [text, setText] = useState(initialText);
  const [typedName, setTypedName] = useState<string | null>(null);
  const [isSwapped, setIsSwapped] = useState(false);
  const [choices, setChoices] = useState<ReadonlyMap<string, LineChoice>>(new Map());
  const { list, refusal, isPending } = usePastedList(text, isSwapped);
  const hasText = text.trim() !== '';
  const isEdited = text !== initialText || typedName !== null || choices.size > 0;
  const { isImporting, importSet } = useImportPastedSet(hasText && isEdited);

  const lines = applyChoices(list.lines, choices);
  const set = buildReviewedSet(lines);
  const songCounts = countSectionSongs(lines);
  const foundName = toSetlistName(set.name || params?.name);
  const defaultName =
    foundName || t('paste.defaultName', { date: formatDay(set.date ?? today, 'dayMonth') });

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
      {lines.length > 0 && (
        <NameField
          name={typedName ?? foundName}
          defaultName={defaultName}
          onChangeName={setTypedName}
        />
      )}
      {lines.some(line => line.role === 'song' && line.song.artist !== '') && (
        <ChoiceRow
          role="checkbox"
          label={t('paste.swap')}
          isChecked={isSwapped}
          onPress={() => setIsSwapped(!isSwapped)}
        />
      )}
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
      onPress={() => importSet({ ...set, name: toSetlistName(typedName) || defaultName })}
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
