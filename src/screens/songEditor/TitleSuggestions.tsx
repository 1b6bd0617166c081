import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import styled from 'styled-components/native';

import { RepertoireRow } from '../../components/song/RepertoireRow';
import { useTranslate } from '../../contexts/TranslationContext';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import type { RepertoireSong } from '../../model/repertoire';
import { formatSongInput, SONG_FIELDS, type SongInput } from '../../model/song';
import { useSongSuggestions } from '../../queries/useRepertoire';
import { useSongCommands } from '../../queries/useSongCommands';
import { PANEL_RADIUS } from '../../theme/metrics';
import { FieldLabel } from '../../theme/typography';
import { SongDraftContext } from './SongDraftContext';

/** Stored songs that match the typed title. Choosing one fills the fields that the user has not. */
export function TitleSuggestions(): ReactNode {
  const t = useTranslate();
  const { values, setField } = useRequiredContext(SongDraftContext);
  const { getUsualSongValues } = useSongCommands();
  const suggestions = useSongSuggestions(values.title, values.artist);
  const [filledValues, setFilledValues] = useState<SongInput | null>(null);

  function fillForm({ identity }: RepertoireSong): void {
    const usualValues = formatSongInput(getUsualSongValues(identity)!);
    for (const field of SONG_FIELDS) {
      const isTyped = values[field] !== '' && values[field] !== filledValues?.[field];
      if (field === 'title' || field === 'artist' || !isTyped) {
        setField(field, usualValues[field]);
      }
    }
    setFilledValues(usualValues);
    Keyboard.dismiss();
  }

  if (suggestions.length === 0 || values.title === filledValues?.title) {
    return null;
  }
  return (
    <Panel>
      <PanelTitle role="heading">{t('songEditor.suggestions')}</PanelTitle>
      {suggestions.map(song => (
        <RepertoireRow key={song.identity} song={song} onPress={fillForm} />
      ))}
    </Panel>
  );
}

const Panel = styled.View`
  overflow: hidden;
  border-radius: ${PANEL_RADIUS}px;
  background-color: ${({ theme }) => theme.surface};
`;

const PanelTitle = styled(FieldLabel)`
  padding: 10px 16px 0;
`;
