import type { ReactNode } from 'react';

import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { joinLabels } from '../../locales/formatters';
import type { PracticeCalendar } from '../../model/dueDate';
import type { PracticeReason, PracticeSuggestion } from '../../model/practiceReason';
import { useStackNavigation } from '../../navigation/routes';
import { Fill } from '../../theme/layout';
import { Caption, MAX_HEADING_FONT_SCALE, RowTitle } from '../../theme/typography';
import { Icon, type IconName } from '../controls/Icon';
import { Touchable } from '../controls/Touchable';
import { useListRowStyle } from '../layout/useListRowStyle';
import { ScoreDot } from '../song/ScoreDot';
import { describeScore } from '../song/SongLines';
import { describeReason } from './describeReason';

const REASON_ICONS: Record<PracticeReason['kind'], IconName> = {
  gig: 'calendar-star',
  new: 'music-note-plus',
  unscored: 'music-note-plus',
  unscoredInSet: 'music-note-plus',
  weak: 'trending-down',
  weakInSet: 'trending-down',
  weakElsewhere: 'trending-down',
  lowScore: 'trending-down',
  neededHint: 'lightbulb-outline',
  due: 'clock-outline',
  stale: 'clock-outline',
  upcoming: 'calendar-arrow-right',
};

interface SuggestionRowProps {
  suggestion: PracticeSuggestion;
  calendar: PracticeCalendar;
}

/** A song with the reason to practise it. Opens the song's page. */
export function SuggestionRow({ suggestion, calendar }: SuggestionRowProps): ReactNode {
  const { songId, title, lastScore, reason } = suggestion;
  const t = useTranslate();
  const navigation = useStackNavigation();
  const description = describeReason(t, useFormatters(), reason, calendar);
  const rowStyle = useListRowStyle();

  return (
    <Touchable
      aria-label={joinLabels(title, description, describeScore(t, lastScore))}
      onPress={() => navigation.navigate('SongDetail', { songId })}
      style={rowStyle}
    >
      <Icon name={REASON_ICONS[reason.kind]} color="muted" />
      <Fill>
        <RowTitle numberOfLines={1}>{title}</RowTitle>
        <Caption numberOfLines={3} maxFontScale={MAX_HEADING_FONT_SCALE}>
          {description}
        </Caption>
      </Fill>
      <ScoreDot score={lastScore} />
    </Touchable>
  );
}
