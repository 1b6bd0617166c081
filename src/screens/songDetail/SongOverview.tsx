import { type ReactNode, useState } from 'react';
import styled from 'styled-components/native';

import { Button } from '../../components/controls/Button';
import { ListSectionTitle } from '../../components/layout/Section';
import { DueLabel } from '../../components/practice/DueLabel';
import { SongHistorySection } from '../../components/song/SongHistorySection';
import { useTranslate } from '../../contexts/TranslationContext';
import type { SongFields } from '../../model/song';
import { Card, Column, PaddedColumn } from '../../theme/layout';
import { BodyText } from '../../theme/typography';
import { FactPanel } from './FactPanel';

const COLLAPSED_LINE_COUNT = 6;
/** More than COLLAPSED_LINE_COUNT lines hold at the widest layout. */
const MIN_COLLAPSIBLE_LENGTH = 550;

/** Collapses long notes, such as lyrics, so that the scores and setlists stay within reach. */
function Notes({ text }: { text: string }): ReactNode {
  const t = useTranslate();
  const [isExpanded, setIsExpanded] = useState(false);

  if (text.length < MIN_COLLAPSIBLE_LENGTH && text.split('\n').length <= COLLAPSED_LINE_COUNT) {
    return <BodyText>{text}</BodyText>;
  }
  return (
    <Column gap={0}>
      <BodyText numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>{text}</BodyText>
      <Button
        variant="plain"
        label={t(isExpanded ? 'songDetail.collapseNotes' : 'songDetail.expandNotes')}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </Column>
  );
}

function Hint({ text }: { text: string }): ReactNode {
  const t = useTranslate();
  const [isShown, setIsShown] = useState(false);

  return (
    <Column>
      <Button
        icon={isShown ? 'lightbulb-on' : 'lightbulb-outline'}
        iconColor="hint"
        label={t(isShown ? 'songDetail.hideHint' : 'songDetail.showHint')}
        aria-expanded={isShown}
        onPress={() => setIsShown(!isShown)}
      />
      {isShown && (
        <HintCard>
          <BodyText color="hint" weight="medium">
            {text}
          </BodyText>
        </HintCard>
      )}
    </Column>
  );
}

interface SongOverviewProps {
  identity: string;
  song: SongFields;
  setlistCount: number;
}

/** Everything above the list of the song's setlists. */
export function SongOverview({ identity, song, setlistCount }: SongOverviewProps): ReactNode {
  const t = useTranslate();

  return (
    <>
      <Content gap={16}>
        <FactPanel song={song} />
        {song.notes !== '' && <Notes text={song.notes} />}
        {song.hint !== '' && <Hint text={song.hint} />}
        <SongHistorySection identity={identity}>
          <DueLabel identity={identity} />
        </SongHistorySection>
      </Content>
      <ListSectionTitle>{t('songDetail.setlists', { count: setlistCount })}</ListSectionTitle>
    </>
  );
}

const Content = styled(PaddedColumn)`
  padding-bottom: 0;
`;

const HintCard = styled(Card)`
  background-color: ${({ theme }) => theme.hintTint};
`;
