import type { ReactNode } from 'react';

import { MultilineField } from '../../components/forms/MultilineField';
import { TextField } from '../../components/forms/TextField';
import { useTranslate } from '../../contexts/TranslationContext';
import { Column } from '../../theme/layout';
import { BpmField } from './BpmField';
import type { InputRefs } from './inputRefs';
import { KeyFields } from './KeyFields';
import { MeterAndLengthFields } from './MeterAndLengthFields';
import { TitleSuggestions } from './TitleSuggestions';
import { useSongField } from './useSongField';

interface SongFormProps {
  inputRefs: InputRefs;
  isNew: boolean;
  isDirty: boolean;
}

export function SongForm({ inputRefs, isNew, isDirty }: SongFormProps): ReactNode {
  const t = useTranslate();
  const { titleRef, artistRef, startChordRef, hintRef, notesRef } = inputRefs;
  const titleField = useSongField('title');
  const artistField = useSongField('artist');
  const hintField = useSongField('hint');
  const notesField = useSongField('notes');

  return (
    <>
      <Column>
        <TextField {...titleField} ref={titleRef} nextInputRef={artistRef} autoFocus={isNew} />
        {isNew && isDirty && <TitleSuggestions />}
      </Column>
      <TextField
        {...artistField}
        ref={artistRef}
        nextInputRef={startChordRef}
        autoCapitalize="words"
      />
      <KeyFields inputRefs={inputRefs} />
      <BpmField inputRefs={inputRefs} />
      <MultilineField
        {...hintField}
        ref={hintRef}
        placeholder={t('songEditor.hintPlaceholder')}
        minHeight={72}
      />
      <MultilineField
        {...notesField}
        ref={notesRef}
        placeholder={t('songEditor.notesPlaceholder')}
        minHeight={144}
      />
      <MeterAndLengthFields inputRefs={inputRefs} />
    </>
  );
}
