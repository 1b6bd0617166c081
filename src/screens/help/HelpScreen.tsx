import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';

import { Disclosure } from '../../components/controls/Disclosure';
import { Icon } from '../../components/controls/Icon';
import { SheetIllustration } from '../../components/illustrations/SheetIllustration';
import { DeferredContent } from '../../components/layout/DeferredContent';
import { FontScaleLimit } from '../../components/layout/FontScaleLimit';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useTranslate } from '../../contexts/TranslationContext';
import { LIMIT_VALUES } from '../../exchange/limits';
import { MAX_BPM, MIN_BPM } from '../../model/song';
import { PaddedColumn } from '../../theme/layout';
import { BodyText } from '../../theme/typography';
import {
  BackupIllustration,
  HardModeIllustration,
  MetronomeIllustration,
  PedalIllustration,
  PerformIllustration,
  PlayIllustration,
  ProgressIllustration,
  ScoreLegend,
} from './illustrations';
import {
  MessageIllustration,
  SectionIllustration,
  SongsIllustration,
  TodayIllustration,
} from './listIllustrations';

const TOPICS = [
  { name: 'play', icon: 'play-circle-outline', Illustration: PlayIllustration },
  { name: 'scoring', icon: 'numeric-5-circle-outline', Illustration: ScoreLegend },
  { name: 'hardMode', icon: 'fire', Illustration: HardModeIllustration },
  { name: 'metronome', icon: 'metronome', Illustration: MetronomeIllustration },
  { name: 'today', icon: 'calendar-check', Illustration: TodayIllustration },
  { name: 'progress', icon: 'chart-line', Illustration: ProgressIllustration },
  { name: 'songs', icon: 'music-note', Illustration: SongsIllustration },
  { name: 'gigs', icon: 'calendar-star', Illustration: SectionIllustration },
  { name: 'perform', icon: 'microphone-variant', Illustration: PerformIllustration },
  { name: 'pedals', icon: 'gesture-swipe-horizontal', Illustration: PedalIllustration },
  { name: 'lists', icon: 'share-variant-outline', Illustration: MessageIllustration },
  { name: 'spreadsheets', icon: 'file-table-outline', Illustration: SheetIllustration },
  { name: 'backup', icon: 'archive-arrow-up-outline', Illustration: BackupIllustration },
] as const;

const MAX_ILLUSTRATION_FONT_SCALE = 1.2;
const TEXT_VALUES = { ...LIMIT_VALUES, minBpm: MIN_BPM, maxBpm: MAX_BPM };

export function HelpScreen(): ReactNode {
  const t = useTranslate();
  const { t: tHelp } = useTranslation('help');

  return (
    <Screen header={<Header title={t('common.help')} />}>
      <DeferredContent>
        <ScrollView>
          {TOPICS.map(({ name, icon, Illustration }, index) => (
            <Disclosure
              key={name}
              leading={<Icon name={icon} size={28} color="accent" />}
              title={tHelp(`${name}.title`)}
              isInitiallyExpanded={index === 0}
            >
              <TopicBody gap={12}>
                <FontScaleLimit maxFontScale={MAX_ILLUSTRATION_FONT_SCALE}>
                  <Illustration />
                </FontScaleLimit>
                {tHelp(`${name}.body`, TEXT_VALUES)
                  .split('\n')
                  .map(paragraph => (
                    <BodyText key={paragraph}>{paragraph}</BodyText>
                  ))}
              </TopicBody>
            </Disclosure>
          ))}
        </ScrollView>
      </DeferredContent>
    </Screen>
  );
}

const TopicBody = styled(PaddedColumn)`
  padding-top: 4px;
`;
