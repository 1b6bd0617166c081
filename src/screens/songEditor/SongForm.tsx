import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import styled from 'styled-components/native';

import { MultilineField } from '../../components/forms/MultilineField';
import { TextField, type TextFieldProps } from '../../components/forms/TextField';
import { IconButton } from '../../components/IconButton';
import type { Draft } from '../../drafts/useDraft';
import type { SongFields, SongInput } from '../../model/song';
import { Column, Fill, Row } from '../../theme/layout';
import { KeyGrid } from './KeyGrid';
import { TapTempoButton } from './TapTempoButton';
import type { InputRefs } from './useInputRefs';

interface SongFormProps {
  draft: Draft<SongInput, SongFields>;
  inputRefs: InputRefs;
  isNew: boolean;
}

export function SongForm({ draft, inputRefs, isNew }: SongFormProps): ReactNode {
  const { t } = useTranslation();
  const { values, errors, setField } = draft;
  const [isKeyGridOpen, setIsKeyGridOpen] = useState(false);
  const setKey = useCallback((key: string) => setField('key', key), [setField]);

  function getFieldProps(name: keyof SongInput): TextFieldProps {
    return {
      ref: inputRefs[name],
      label: t(`song.fields.${name}`),
      value: values[name],
      error: errors[name],
      onChangeText: text => setField(name, text),
    };
  }

  function getSingleLineProps(name: keyof SongInput, nextName: keyof SongInput): TextFieldProps {
    return {
      ...getFieldProps(name),
      autoCorrect: false,
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => inputRefs[nextName].current?.focus(),
    };
  }

  function toggleKeyGrid(): void {
    Keyboard.dismiss();
    setIsKeyGridOpen(!isKeyGridOpen);
  }

  return (
    <>
      <TextField {...getSingleLineProps('title', 'artist')} autoFocus={isNew} />
      <TextField {...getSingleLineProps('artist', 'startChord')} autoCapitalize="words" />
      <Column>
        <TopAlignedRow>
          <Fill>
            <TextField {...getSingleLineProps('startChord', 'key')} />
          </Fill>
          <Fill>
            <TextField
              {...getSingleLineProps('key', 'bpm')}
              trailing={
                <IconButton
                  icon={isKeyGridOpen ? 'chevron-up' : 'chevron-down'}
                  label={t('songEditor.chooseKey')}
                  aria-expanded={isKeyGridOpen}
                  onPress={toggleKeyGrid}
                />
              }
            />
          </Fill>
        </TopAlignedRow>
        {isKeyGridOpen && <KeyGrid keyText={values.key} onSelect={setKey} />}
      </Column>
      <TextField
        {...getSingleLineProps('bpm', 'hint')}
        inputMode="numeric"
        accessory={<TapTempoButton onTempo={bpm => setField('bpm', String(bpm))} />}
      />
      <MultilineField
        {...getFieldProps('hint')}
        placeholder={t('songEditor.hintPlaceholder')}
        minHeight={72}
      />
      <MultilineField
        {...getFieldProps('notes')}
        placeholder={t('songEditor.notesPlaceholder')}
        minHeight={144}
      />
    </>
  );
}

const TopAlignedRow = styled(Row)`
  align-items: flex-start;
`;
