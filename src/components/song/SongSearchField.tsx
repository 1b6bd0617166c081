import { type ReactNode, useState } from 'react';
import styled from 'styled-components/native';

import { useTranslate } from '../../contexts/TranslationContext';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { type SongSearch, useSongSearch } from '../../queries/useSongSearch';
import { Icon } from '../controls/Icon';
import { IconButton } from '../controls/IconButton';
import { InputBox } from '../forms/InputBox';

interface SongSearchFieldProps {
  /** Receives null while the field is blank. */
  onSearch(search: SongSearch | null): void;
}

const MAX_QUERY_LENGTH = 120;

/** Holds the query itself, so that a keystroke does not re-render the screen. */
export function SongSearchField({ onSearch }: SongSearchFieldProps): ReactNode {
  const t = useTranslate();
  const [query, setQuery] = useState('');
  const prepareIndex = useSongSearch(query, onSearch);
  useAndroidBack(() => setQuery(''), query !== '');

  return (
    <InputBox
      aria-label={t('search.label')}
      placeholder={t('search.label')}
      value={query}
      onChangeText={setQuery}
      onFocus={prepareIndex}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <IconSlot>
          <Icon name="magnify" color="muted" />
        </IconSlot>
      }
      trailing={
        query !== '' && (
          <IconButton icon="close" label={t('search.clear')} onPress={() => setQuery('')} />
        )
      }
    />
  );
}

const IconSlot = styled.View`
  margin: 0 -6px 0 10px;
`;
