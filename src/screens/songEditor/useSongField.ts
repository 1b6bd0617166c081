import type { TextFieldProps } from '../../components/forms/TextField';
import { useTranslate } from '../../contexts/TranslationContext';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import type { SongField } from '../../model/song';
import { SongDraftContext } from './SongDraftContext';

interface SongFieldProps extends Pick<TextFieldProps, 'label' | 'error'> {
  value: string;
  onChangeText(text: string): void;
}

/** Returns the props that bind a TextField to one field of the draft. */
export function useSongField(field: SongField): SongFieldProps {
  const t = useTranslate();
  const { values, errors, setField } = useRequiredContext(SongDraftContext);
  return {
    label: t(`song.fields.${field}`),
    value: values[field],
    error: errors[field],
    onChangeText: text => setField(field, text),
  };
}
