import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { Icon } from '../../components/controls/Icon';
import { SectionHeading } from '../../components/setlist/SectionHeading';
import { ScoreDot } from '../../components/song/ScoreDot';
import { SetlistMarks } from '../../components/song/SetlistMarks';
import { SongLines } from '../../components/song/SongLines';
import { useTranslate } from '../../contexts/TranslationContext';
import { formatRunningTime } from '../../locales/formatDuration';
import { joinDetails } from '../../locales/formatters';
import { SETLIST_COLORS } from '../../model/setlist';
import { formatLength, getRunningTime } from '../../model/songLength';
import { Card, Fill, Row } from '../../theme/layout';
import { PANEL_RADIUS } from '../../theme/metrics';
import { BodyText, Caption, RowTitle } from '../../theme/typography';
import { SAMPLE_SONGS } from './sampleSongs';

const [READY_SONG, WEAK_SONG, NEW_SONG] = SAMPLE_SONGS;
const { blue, pink, gold } = SETLIST_COLORS;

export function TodayIllustration(): ReactNode {
  const t = useTranslate();
  const rows = [
    {
      ...WEAK_SONG,
      icon: 'trending-down',
      reason: t('reasons.scoredYesterday', { score: WEAK_SONG.score }),
    },
    { ...NEW_SONG, icon: 'music-note-plus', reason: t('reasons.new') },
  ] as const;

  return (
    <Card gap={12}>
      {rows.map(({ title, icon, reason, score }) => (
        <Row key={title} gap={12}>
          <Icon name={icon} color="muted" />
          <Fill>
            <RowTitle>{title}</RowTitle>
            <Caption>{reason}</Caption>
          </Fill>
          <ScoreDot score={score} />
        </Row>
      ))}
    </Card>
  );
}

export function SongsIllustration(): ReactNode {
  return (
    <Card>
      <Row gap={12}>
        <SongLines
          song={READY_SONG}
          marker={<SetlistMarks colors={[blue, pink, gold]} setlistCount={3} />}
        />
        <ScoreDot score={READY_SONG.score} />
      </Row>
    </Card>
  );
}

export function SectionIllustration(): ReactNode {
  const t = useTranslate();
  const songs = [READY_SONG, WEAK_SONG];
  const runningTime = formatRunningTime(t, getRunningTime(songs));

  return (
    <ListFrame>
      <SectionHeading
        name={t('sectionEditor.defaultName', { number: 1 })}
        details={joinDetails(t('common.songCount', { count: songs.length }), runningTime)}
        color={blue}
      />
      {songs.map(song => (
        <PaddedRow key={song.title}>
          <SongLines song={song} details={formatLength(song.lengthSeconds)} />
        </PaddedRow>
      ))}
    </ListFrame>
  );
}

export function MessageIllustration(): ReactNode {
  return (
    <MessageBubble gap={0}>
      {SAMPLE_SONGS.map(({ title, key }, index) => (
        <BodyText key={title}>{`${index + 1}. ${title} (${key})`}</BodyText>
      ))}
    </MessageBubble>
  );
}

const ListFrame = styled.View`
  overflow: hidden;
  border: 1px solid ${({ theme }) => theme.raised};
  border-radius: ${PANEL_RADIUS}px;
`;

const PaddedRow = styled(Row)`
  padding: 8px 16px;
`;

const MessageBubble = styled(Card)`
  align-self: flex-start;
  border-bottom-left-radius: 2px;
  background-color: ${({ theme }) => theme.accentTint};
`;
