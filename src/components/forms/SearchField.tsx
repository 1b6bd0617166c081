import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { InputBox } from './InputBox';

interface SearchFieldProps {
  query: string;
  onChangeQuery(query: string): void;
  onFocus(): void;
}

const MAX_QUERY_LENGTH = 120;

export function SearchField({ query, onChangeQuery, onFocus }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();

  return (
    <InputBox
      aria-label={t('search.label')}
      placeholder={t('search.label')}
      value={query}
      onChangeText={onChangeQuery}
      onFocus={onFocus}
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
          <IconButton icon="close" label={t('search.clear')} onPress={() => onChangeQuery('')} />
        )
      }
    />
  );
}

const IconSlot = styled.View`
  margin: 0 -6px 0 10px;
`;
