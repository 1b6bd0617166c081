import type { SessionMode } from '../../model/session';
import type { IconName } from '../controls/Icon';

export const MODE_ICONS: Record<SessionMode, IconName> = {
  inOrder: 'format-list-numbered',
  shuffle: 'shuffle-variant',
  hard: 'fire',
  retry: 'replay',
  perform: 'microphone-variant',
  needsWork: 'target',
  today: 'calendar-check',
  single: 'music-note',
};
