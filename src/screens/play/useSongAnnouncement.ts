import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { describeSong } from '../../components/song/SongLines';
import { useTranslate } from '../../contexts/TranslationContext';
import { joinLabels } from '../../locales/formatters';
import { getCurrentItem, type PlayState } from '../../model/playState';

/** Tells a screen reader about each new song or break. */
export function useSongAnnouncement(state: PlayState): void {
  const t = useTranslate();
  const { order, song, isAtBreak } = state;
  const position = isAtBreak
    ? joinLabels(t('perform.break'), `${t('play.upNext')} ${getCurrentItem(state).sectionName}`)
    : t('play.progressSpoken', { current: order.currentIndex + 1, total: order.songOrder.length });
  const announcement = joinLabels(position, describeSong(t, song));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);
}
