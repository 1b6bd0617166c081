import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { useTranslate } from '../../contexts/TranslationContext';
import { joinLabels } from '../../locales/formatters';
import type { Song } from '../../model/song';
import { Fill, Row } from '../../theme/layout';
import { BodyText } from '../../theme/typography';

export function UpNext({ song }: { song: Song }): ReactNode {
  const t = useTranslate();
  const text = t('play.upNext', { title: song.title });

  return (
    <Container accessible role="group" aria-label={joinLabels(text, song.key)}>
      <Fill>
        <BodyText color="muted" numberOfLines={2}>
          {text}
        </BodyText>
      </Fill>
      <KeyText>{song.key}</KeyText>
    </Container>
  );
}

const Container = styled(Row)`
  margin-top: auto;
  padding-top: 4px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.line};
`;

export const KeyText = styled(BodyText).attrs({
  color: 'muted',
  weight: 'semiBold',
  numberOfLines: 1,
})`
  max-width: 42%;
`;
