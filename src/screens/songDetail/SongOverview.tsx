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
        {song.notes !== '' && <BodyText selectable>{song.notes}</BodyText>}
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
