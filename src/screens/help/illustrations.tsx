import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import styled from 'styled-components/native';

import { Icon } from '../../components/controls/Icon';
import { StatPanelFrame } from '../../components/layout/StatPanel';
import { Readiness } from '../../components/setlist/Readiness';
import { Swatch } from '../../components/setlist/Swatch';
import { ScoreDot } from '../../components/song/ScoreDot';
import { SongFact } from '../../components/song/SongFact';
import { useTranslate } from '../../contexts/TranslationContext';
import { joinLabels } from '../../locales/formatters';
import { SCORES_DESCENDING } from '../../model/score';
import { SETLIST_COLORS } from '../../model/setlist';
import { Card, Column, Fill, Row } from '../../theme/layout';
import { BodyText, Caption, RowTitle } from '../../theme/typography';
import { SAMPLE_SONGS } from './sampleSongs';

export function PlayIllustration(): ReactNode {
  const sizes = { valueSize: 40, labelSize: 20 };
  return (
    <StatPanelFrame>
      <SongFact field="startChord" value="Am7" {...sizes} />
      <SongFact field="key" value="Em" {...sizes} />
      <SongFact field="bpm" value={124} {...sizes} />
    </StatPanelFrame>
  );
}

export function ScoreLegend(): ReactNode {
  const t = useTranslate();
  const { t: tHelp } = useTranslation('help');
  return (
    <Column>
      {SCORES_DESCENDING.map(score => (
        <Row
          key={score}
          gap={12}
          accessible
          role="group"
          aria-label={joinLabels(
            String(score),
            t(`scores.names.${score}`),
            tHelp(`scoreMeanings.${score}`),
          )}
        >
          <ScoreDot score={score} />
          <Fill>
            <BodyText weight="medium">{t(`scores.names.${score}`)}</BodyText>
            <Caption>{tHelp(`scoreMeanings.${score}`)}</Caption>
          </Fill>
        </Row>
      ))}
    </Column>
  );
}

export function HardModeIllustration(): ReactNode {
  const t = useTranslate();
  return (
    <Panel>
      {SAMPLE_SONGS.map(({ key, bpm }, index) => (
        <Fragment key={key}>
          {index > 0 && <Icon name="arrow-right" size={20} color="accent" />}
          <View>
            <RowTitle size={28} weight="semiBold" align="center">
              {key}
            </RowTitle>
            <Caption>{t('song.bpmValue', { bpm })}</Caption>
          </View>
        </Fragment>
      ))}
    </Panel>
  );
}

export function MetronomeIllustration(): ReactNode {
  return (
    <Card>
      <Row>
        <Icon name="metronome" size={40} color="accent" />
        <Beat $isCurrent />
        <Beat />
        <Beat />
        <Beat />
      </Row>
    </Card>
  );
}

export function ProgressIllustration(): ReactNode {
  return <Readiness scoreCounts={{ 1: 0, 2: 1, 3: 1, 4: 2, 5: 3 }} songCount={8} />;
}

export function PerformIllustration(): ReactNode {
  const t = useTranslate();
  return (
    <Card>
      <Row>
        <Fill>
          <Caption>{t('sectionEditor.defaultName', { number: 1 })}</Caption>
        </Fill>
        <Caption>
          {t('perform.timeLeft', { duration: t('duration.minutes', { minutes: 12 }) })}
        </Caption>
      </Row>
      <RowTitle size={36} weight="semiBold" align="center">
        {SAMPLE_SONGS[0].title}
      </RowTitle>
    </Card>
  );
}

export function PedalIllustration(): ReactNode {
  return (
    <Panel>
      <Icon name="gesture-swipe-horizontal" size={44} color="muted" />
      <Icon name="arrow-left-bold-box" size={56} color="accent" />
      <Icon name="arrow-right-bold-box" size={56} color="accent" />
      <Icon name="shoe-print" size={44} color="muted" />
    </Panel>
  );
}

export function BackupIllustration(): ReactNode {
  return (
    <Panel>
      <Swatch $color={SETLIST_COLORS.blue} />
      <Swatch $color={SETLIST_COLORS.pink} />
      <ScoreDot score={5} />
      <Icon name="arrow-right" color="muted" />
      <Icon name="archive-outline" size={44} color="accent" />
    </Panel>
  );
}

const Panel = styled(StatPanelFrame)`
  align-items: center;
  justify-content: center;
  padding: 12px 4px;
`;

const Beat = styled.View<{ $isCurrent?: boolean }>`
  flex: 1;
  height: 20px;
  border-radius: 6px;
  background-color: ${({ theme, $isCurrent }) => ($isCurrent ? theme.accent : theme.raised)};
`;
