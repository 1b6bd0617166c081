import type { ReactNode } from 'react';

import { Icon } from '../../components/controls/Icon';
import { TouchableRow } from '../../components/controls/Touchable';
import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { joinDetails, joinLabels } from '../../locales/formatters';
import type { SessionOverview } from '../../model/progress';
import { Fill } from '../../theme/layout';
import { BodyText, Caption, RowTitle } from '../../theme/typography';

interface PastSessionRowProps {
  session: SessionOverview;
  onPress(sessionId: string): void;
}

export function PastSessionRow({ session, onPress }: PastSessionRowProps): ReactNode {
  const t = useTranslate();
  const { formatAverage, formatDateTime } = useFormatters();
  const date = formatDateTime(session.startedAt);
  const average = formatAverage(session.averageScore);
  const details = [
    t(`modes.${session.mode}`),
    t('progress.playedCount', { count: session.playedCount }),
    session.status === 'abandoned' && t('progress.endedEarly'),
  ];

  return (
    <TouchableRow
      aria-label={joinLabels(date, ...details, `${t('summary.average')} ${average}`)}
      onPress={() => onPress(session.id)}
    >
      <Fill>
        <BodyText weight="medium">{date}</BodyText>
        <Caption>{joinDetails(...details)}</Caption>
      </Fill>
      <RowTitle weight="semiBold">{average}</RowTitle>
      <Icon name="chevron-right" color="muted" />
    </TouchableRow>
  );
}
