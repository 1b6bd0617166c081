import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import styled from 'styled-components/native';

import { Icon } from '../../components/controls/Icon';
import { ChoiceIcon } from '../../components/forms/ChoiceRow';
import { ListIllustration } from '../../components/illustrations/ListIllustration';
import { StatPanelFrame } from '../../components/layout/StatPanel';
import { Readiness } from '../../components/setlist/Readiness';
import { Swatch } from '../../components/setlist/Swatch';
import { ScoreDot } from '../../components/song/ScoreDot';
import { SongFacts } from '../../components/song/SongFacts';
import { useTranslate } from '../../contexts/TranslationContext';
import { joinLabels } from '../../locales/formatters';
import { SCORES_DESCENDING } from '../../model/score';
import { SETLIST_COLORS } from '../../model/setlist';
import { Column, Fill, Row } from '../../theme/layout';
import { BodyText, Caption, RowTitle } from '../../theme/typography';

const CONTRASTING_SONGS = [
  { key: 'G', bpm: 72 },
  { key: 'F#m', bpm: 168 },
  { key: 'Bb', bpm: 84 },
];

export function PlayIllustration(): ReactNode {
  return <SongFacts song={{ startChord: 'Am7', key: 'Em', bpm: 124 }} isCompact={false} />;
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
      {CONTRASTING_SONGS.map(({ key, bpm }, index) => (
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
    <Panel>
      <Icon name="metronome" size={44} color="accent" />
      <Icon name="circle" size={28} color="accent" />
      <Icon name="circle-outline" size={18} color="muted" />
      <Icon name="circle-outline" size={18} color="muted" />
      <Icon name="circle-outline" size={18} color="muted" />
    </Panel>
  );
}

export function ProgressIllustration(): ReactNode {
  return <Readiness scoreCounts={{ 1: 0, 2: 1, 3: 1, 4: 2, 5: 3 }} songCount={8} />;
}

export function SearchIllustration(): ReactNode {
  return (
    <Panel>
      <ListIllustration>
        <ChoiceIcon role="checkbox" isChecked />
        <ChoiceIcon role="checkbox" isChecked={false} />
        <ChoiceIcon role="checkbox" isChecked />
      </ListIllustration>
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
