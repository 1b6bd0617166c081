import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { describeSong } from '../../components/song/SongLines';
import { useTranslate } from '../../contexts/TranslationContext';
import { joinLabels } from '../../locales/formatters';
import { getCurrentItem, type PlayState } from '../../model/playState';
import type { PlaySession } from '../../services/playSession/playSession';
import { useStepListener } from './useSessionListener';

function announceStep(t: TFunction, state: PlayState): void {
  const { order, song, isAtBreak } = state;
  const position = isAtBreak
    ? joinLabels(t('perform.break'), `${t('play.upNext')} ${getCurrentItem(state).sectionName}`)
    : t('play.progressSpoken', { current: order.currentIndex + 1, total: order.songOrder.length });
  AccessibilityInfo.announceForAccessibility(joinLabels(position, describeSong(t, song)));
}

/** Tells a screen reader about each new song or break. */
export function useSongAnnouncement(session: PlaySession): void {
  const t = useTranslate();
  useEffect(() => announceStep(t, session.getState()), [t, session]);
  useStepListener(session, state => announceStep(t, state));
}
