import type { ComponentType } from 'react';

import type { IconName } from '../../components/controls/Icon';
import { SheetIllustration } from '../../components/illustrations/SheetIllustration';
import type help from '../../locales/en/help.json';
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

export type TopicName = Exclude<keyof typeof help, 'groups' | 'scoreMeanings'>;

export interface Topic {
  name: TopicName;
  icon: IconName;
  Illustration: ComponentType;
}

export const TOPIC_GROUPS: { name: keyof typeof help.groups; topics: Topic[] }[] = [
  {
    name: 'basics',
    topics: [
      { name: 'play', icon: 'play-circle-outline', Illustration: PlayIllustration },
      { name: 'scoring', icon: 'numeric-5-circle-outline', Illustration: ScoreLegend },
      { name: 'hardMode', icon: 'fire', Illustration: HardModeIllustration },
      { name: 'metronome', icon: 'metronome', Illustration: MetronomeIllustration },
    ],
  },
  {
    name: 'files',
    topics: [
      { name: 'spreadsheets', icon: 'file-table-outline', Illustration: SheetIllustration },
      { name: 'lists', icon: 'share-variant-outline', Illustration: MessageIllustration },
      { name: 'backup', icon: 'archive-arrow-up-outline', Illustration: BackupIllustration },
    ],
  },
  {
    name: 'repertoire',
    topics: [
      { name: 'today', icon: 'calendar-check', Illustration: TodayIllustration },
      { name: 'progress', icon: 'chart-line', Illustration: ProgressIllustration },
      { name: 'songs', icon: 'music-note', Illustration: SongsIllustration },
    ],
  },
  {
    name: 'gigs',
    topics: [
      { name: 'gigs', icon: 'calendar-star', Illustration: SectionIllustration },
      { name: 'perform', icon: 'microphone-variant', Illustration: PerformIllustration },
      { name: 'pedals', icon: 'gesture-swipe-horizontal', Illustration: PedalIllustration },
    ],
  },
];
