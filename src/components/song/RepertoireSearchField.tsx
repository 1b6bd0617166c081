import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { useTranslate } from '../../contexts/TranslationContext';
import { Icon } from '../controls/Icon';
import { IconButton } from '../controls/IconButton';
import { InputBox } from '../forms/InputBox';

interface RepertoireSearchFieldProps {
  query: string;
  onChangeQuery(query: string): void;
  autoFocus?: boolean;
}

const MAX_QUERY_LENGTH = 250;

export function RepertoireSearchField({
  query,
  onChangeQuery,
  autoFocus,
}: RepertoireSearchFieldProps): ReactNode {
  const t = useTranslate();

  return (
    <InputBox
      aria-label={t('search.label')}
      placeholder={t('search.label')}
      value={query}
      onChangeText={onChangeQuery}
      autoFocus={autoFocus}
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
