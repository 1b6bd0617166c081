import type { ReactNode } from 'react';

import { Button, PrimaryButton } from '../../components/controls/Button';
import { useStartSession } from '../../components/session/useStartSession';
import { useTranslate } from '../../contexts/TranslationContext';
import { useNarrowLayout } from '../../hooks/useNarrowLayout';
import { usePhoneLandscape } from '../../hooks/usePhoneLandscape';
import type { SessionOverview } from '../../model/sessionOverview';
import { useStackNavigation } from '../../navigation/routes';
import { useRetryRequest } from '../../queries/useSessionSummary';
import { Caption } from '../../theme/typography';

interface RetryControlsProps {
  session: SessionOverview;
  isLocked: boolean;
}

/** Retry and Done. Done becomes the main action when no song is weak. */
export function RetryControls({ session, isLocked }: RetryControlsProps): ReactNode {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const startSession = useStartSession('replace');
  const { request, songCount } = useRetryRequest(session);
  const isNarrow = useNarrowLayout();
  const isLandscape = usePhoneLandscape();
  const scope = session.setlistId === null ? 'session' : 'setlist';

  return (
    <>
      {songCount !== session.weakCount && (
        <Caption size={15} maxFontScale={1.3} align="center">
          {songCount === 0
            ? t(`summary.noWeakNow.${scope}`)
            : t(`summary.weakNow.${scope}`, { count: songCount })}
        </Caption>
      )}
      <PrimaryButton
        icon={isNarrow || isLandscape ? undefined : 'replay'}
        fontSize={20}
        variant={songCount > 0 ? 'filled' : 'neutral'}
        label={t('summary.retryWeak', { weakCount: songCount })}
        disabled={songCount === 0}
        isLocked={isLocked}
        onPress={() => startSession(request)}
      />
      <Button
        variant={songCount > 0 ? 'neutral' : 'filled'}
        fontSize={20}
        label={t('common.done')}
        isLocked={isLocked}
        onPress={() => navigation.goBack()}
      />
    </>
  );
}
