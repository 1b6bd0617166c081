import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import styled from 'styled-components/native';

import { IconButton } from '../../components/controls/IconButton';
import { MultilineField } from '../../components/forms/MultilineField';
import { TextField } from '../../components/forms/TextField';
import { useTranslate } from '../../contexts/TranslationContext';
import { useFontScale } from '../../hooks/useFontScale';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { Column, WrappingRow } from '../../theme/layout';
import type { InputRefs } from './inputRefs';
import { KeyGrid } from './KeyGrid';
import { SongDraftContext } from './SongDraftContext';
import { TapTempoButton } from './TapTempoButton';

interface SongFormProps {
  inputRefs: InputRefs;
  isNew: boolean;
}

export function SongForm({ inputRefs, isNew }: SongFormProps): ReactNode {
  const t = useTranslate();
  const { values, errors, setField } = useRequiredContext(SongDraftContext);
  const { titleRef, artistRef, startChordRef, keyRef, bpmRef, hintRef, notesRef } = inputRefs;
  const fontScale = useFontScale();
  const [isKeyGridOpen, setIsKeyGridOpen] = useState(false);

  function toggleKeyGrid(): void {
    Keyboard.dismiss();
    setIsKeyGridOpen(!isKeyGridOpen);
  }

  return (
    <>
      <TextField
        ref={titleRef}
        label={t('song.fields.title')}
        value={values.title}
        error={errors.title}
        onChangeText={text => setField('title', text)}
        nextInputRef={artistRef}
        autoFocus={isNew}
      />
      <TextField
        ref={artistRef}
        label={t('song.fields.artist')}
        value={values.artist}
        error={errors.artist}
        onChangeText={text => setField('artist', text)}
        nextInputRef={startChordRef}
        autoCapitalize="words"
      />
      <Column>
        <TopAlignedRow>
          <HalfField $fontScale={fontScale}>
            <TextField
              ref={startChordRef}
              label={t('song.fields.startChord')}
              value={values.startChord}
              error={errors.startChord}
              onChangeText={text => setField('startChord', text)}
              nextInputRef={keyRef}
            />
          </HalfField>
          <HalfField $fontScale={fontScale}>
            <TextField
              ref={keyRef}
              label={t('song.fields.key')}
              value={values.key}
              error={errors.key}
              onChangeText={text => setField('key', text)}
              nextInputRef={bpmRef}
              trailing={
                <IconButton
                  icon={isKeyGridOpen ? 'chevron-up' : 'chevron-down'}
                  label={t('songEditor.chooseKey')}
                  aria-expanded={isKeyGridOpen}
                  onPress={toggleKeyGrid}
                />
              }
            />
          </HalfField>
        </TopAlignedRow>
        {isKeyGridOpen && <KeyGrid keyText={values.key} onSelect={text => setField('key', text)} />}
      </Column>
      <TextField
        ref={bpmRef}
        label={t('song.fields.bpm')}
        value={values.bpm}
        error={errors.bpm}
        onChangeText={text => setField('bpm', text)}
        nextInputRef={hintRef}
        inputMode="numeric"
        accessory={<TapTempoButton onTempo={bpm => setField('bpm', String(bpm))} />}
      />
      <MultilineField
        ref={hintRef}
        label={t('song.fields.hint')}
        value={values.hint}
        error={errors.hint}
        onChangeText={text => setField('hint', text)}
        placeholder={t('songEditor.hintPlaceholder')}
        minHeight={72}
      />
      <MultilineField
        ref={notesRef}
        label={t('song.fields.notes')}
        value={values.notes}
        error={errors.notes}
        onChangeText={text => setField('notes', text)}
        placeholder={t('songEditor.notesPlaceholder')}
        minHeight={144}
      />
    </>
  );
}

const TopAlignedRow = styled(WrappingRow)`
  align-items: flex-start;
`;

// With large system fonts, each takes a row of its own.
const HalfField = styled.View<{ $fontScale: number }>`
  flex: 1 1 ${({ $fontScale }) => 136 * $fontScale}px;
`;
