import type { IconName } from '../../components/controls/Icon';
import type { TopicName } from './topics';

/** One icon for each line of a topic's `body`: that of the control it explains, if it has one. */
export const PARAGRAPH_ICONS: Record<TopicName, IconName[]> = {
  play: [
    'play',
    'lightbulb-outline',
    'numeric-4-box-outline',
    'arrow-expand',
    'pencil-outline',
    'play-pause',
  ],
  scoring: ['replay', 'restore'],
  hardMode: ['fire', 'shuffle-variant'],
  metronome: ['metronome', 'speedometer-slow'],
  spreadsheets: ['table', 'form-textbox', 'table-edit', 'file-outline'],
  lists: ['clipboard-outline', 'share-variant-outline'],
  backup: ['archive-arrow-up-outline', 'history'],
  today: ['calendar-check', 'clock-outline', 'music-note'],
  progress: ['chart-line'],
  songs: ['magnify', 'pencil-outline', 'playlist-plus'],
  gigs: ['calendar-blank-outline', 'format-page-break', 'timer-outline'],
  perform: ['microphone-variant', 'playlist-music-outline'],
  pedals: ['gesture-swipe-horizontal', 'keyboard-outline'],
};
