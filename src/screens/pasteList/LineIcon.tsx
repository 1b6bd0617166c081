import type { ReactNode } from 'react';

import { Icon, type IconName } from '../../components/controls/Icon';
import type { LineRole } from '../../exchange/parse/text/textList';
import type { ColorToken } from '../../theme/palettes';

/** 'song' is a new song. */
export type LineKind = LineRole | 'known' | 'question';

const ICONS: Record<LineKind, { name: IconName; color: ColorToken }> = {
  known: { name: 'check-circle', color: 'accent' },
  question: { name: 'help-circle', color: 'hint' },
  song: { name: 'plus-circle-outline', color: 'muted' },
  heading: { name: 'format-title', color: 'muted' },
  break: { name: 'coffee-outline', color: 'muted' },
  note: { name: 'arrow-up-left', color: 'muted' },
  name: { name: 'tag-outline', color: 'muted' },
  date: { name: 'calendar-outline', color: 'muted' },
  omitted: { name: 'minus-circle-outline', color: 'muted' },
};

export function LineIcon({ kind }: { kind: LineKind }): ReactNode {
  return <Icon {...ICONS[kind]} size={26} />;
}
