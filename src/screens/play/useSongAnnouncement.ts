import type { TFunction } from 'i18next';
import { useCallback, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { describeSong } from '../../components/song/SongLines';
import { useTranslate } from '../../contexts/TranslationContext';
import { useAccessibilitySetting } from '../../hooks/useAccessibilitySetting';
import { joinLabels } from '../../locales/formatters';
import { getCurrentItem, type PlayState } from '../../model/playState';
import type { PlaySession } from '../../services/playSession/playSession';
import { useStepListener } from './usePlayState';

function describeStep(t: TFunction, state: PlayState): string {
  const { order, song, isAtBreak } = state;
  const position = isAtBreak
    ? joinLabels(t('perform.break'), `${t('play.upNext')} ${getCurrentItem(state).sectionName}`)
    : t('play.progressSpoken', { current: order.currentIndex + 1, total: order.songOrder.length });
  return joinLabels(position, describeSong(t, song));
}

/** Tells a screen reader about each new song or break. */
export function useSongAnnouncement(session: PlaySession): void {
  const t = useTranslate();
  const hasScreenReader = useAccessibilitySetting('screenReader');
  const announceStep = useCallback(() => {
    if (hasScreenReader) {
      AccessibilityInfo.announceForAccessibility(describeStep(t, session.getState()));
    }
  }, [t, session, hasScreenReader]);

  useEffect(announceStep, [announceStep]);
  useStepListener(session, announceStep);
}
