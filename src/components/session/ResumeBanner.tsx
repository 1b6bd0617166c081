import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { useTranslate } from '../../contexts/TranslationContext';
import { useStackNavigation } from '../../navigation/routes';
import type { ActiveSession } from '../../queries/useActiveSession';
import { Column, WrappingRow } from '../../theme/layout';
import { PANEL_RADIUS } from '../../theme/metrics';
import { BodyText, Caption } from '../../theme/typography';
import { Button } from '../controls/Button';

interface ResumeBannerProps {
  session: ActiveSession;
  /** On the screen of the session's setlist, whose header has its name. */
  isInSetlist?: boolean;
}

export function ResumeBanner({ session, isInSetlist }: ResumeBannerProps): ReactNode {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const setlistName = isInSetlist ? null : session.setlistName;

  return (
    <Banner>
      <Description accessible gap={0}>
        <BodyText weight="medium" numberOfLines={1}>
          {setlistName ?? t(`modes.${session.mode}`)}
        </BodyText>
        <Caption>
          {t('play.progress', {
            current: session.currentIndex + 1,
            total: session.songOrder.length,
          })}
        </Caption>
      </Description>
      <Button
        variant="filled"
        icon={session.mode === 'perform' ? 'microphone-variant' : 'play'}
        fontSize={20}
        label={t('common.resume')}
        onPress={() => navigation.navigate('Play', { sessionId: session.id })}
      />
    </Banner>
  );
}

const Banner = styled(WrappingRow)`
  margin: 12px 16px 8px;
  padding: 10px 10px 10px 14px;
  border-radius: ${PANEL_RADIUS}px;
  background-color: ${({ theme }) => theme.accentTint};
`;

// The button wraps below a description that would be narrower than this.
const Description = styled(Column)`
  flex-grow: 1;
  width: ${({ theme }) => 96 * theme.fontScale}px;
`;
