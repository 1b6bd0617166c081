import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/controls/Icon';
import { Touchable } from '../../components/controls/Touchable';
import { useListRowStyle } from '../../components/layout/useListRowStyle';
import { ScoreDot } from '../../components/song/ScoreDot';
import { useTranslate } from '../../contexts/TranslationContext';
import { joinDetails, joinLabels } from '../../locales/formatters';
import type { CompletedEntry } from '../../model/session';
import { Fill } from '../../theme/layout';
import { Caption, MAX_HEADING_FONT_SCALE, RowTitle } from '../../theme/typography';

function describeChange(t: TFunction, { score, previousScore }: CompletedEntry): string {
  if (score === null) {
    return t('summary.entrySkipped');
  }
  if (previousScore === null) {
    return t('summary.firstScore');
  }
  if (score === previousScore) {
    return t('summary.unchanged');
  }
  return t(score > previousScore ? 'summary.upFrom' : 'summary.downFrom', { previousScore });
}

interface EntryRowProps {
  entry: CompletedEntry;
  isLocked: boolean;
  /** Makes the row a button that changes the score. */
  onPress?(entry: CompletedEntry): void;
}

export function EntryRow({ entry, isLocked, onPress }: EntryRowProps): ReactNode {
  const t = useTranslate();
  const rowStyle = useListRowStyle();
  const details = [describeChange(t, entry), entry.hintShown && t('summary.hintUsed')];
  const label = joinLabels(
    entry.title,
    entry.score !== null && t('scores.confidenceValue', { value: entry.score }),
    ...details,
  );

  const content = (
    <>
      <Fill>
        <RowTitle numberOfLines={1}>{entry.title}</RowTitle>
        <Caption maxFontScale={MAX_HEADING_FONT_SCALE}>{joinDetails(...details)}</Caption>
      </Fill>
      {onPress && <Icon name="pencil-outline" size={20} color="muted" />}
      <ScoreDot score={entry.score} />
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="group" aria-label={label} style={rowStyle}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      isLocked={isLocked}
      onPress={() => onPress(entry)}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}
