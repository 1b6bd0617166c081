import type { ReactNode } from 'react';

import { Icon } from '../../components/controls/Icon';
import { Header } from '../../components/layout/Header';
import { joinUnbreakableDetails } from '../../components/setlist/joinUnbreakableDetails';
import { listSizeDetails } from '../../components/setlist/listSizeDetails';
import { useSetlistMenu } from '../../components/setlist/useSetlistMenu';
import { useShareSetlist } from '../../components/share/useShareSetlist';
import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { isPastGig } from '../../model/isPastGig';
import { getToday } from '../../model/localDate';
import { type SetlistOverview } from '../../model/setlist';
import { useStackNavigation } from '../../navigation/routes';

interface SetlistHeaderProps {
  setlist: SetlistOverview;
  onAddSection(): Promise<void>;
  onSelectSongs(): void;
}

export function SetlistHeader({
  setlist,
  onAddSection,
  onSelectSongs,
}: SetlistHeaderProps): ReactNode {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const { formatDay } = useFormatters();
  const showSetlistMenu = useSetlistMenu();
  const shareSetlist = useShareSetlist();
  const dateText =
    setlist.date &&
    formatDay(setlist.date, isPastGig(setlist, getToday()) ? 'date' : 'weekdayDayMonth');

  function showMenu(): Promise<void> {
    const sectionItem = {
      value: onAddSection,
      label: t('sectionEditor.add'),
      leading: <Icon name="format-page-break" color="accent" />,
    };
    const selectionItem = {
      value: async () => onSelectSongs(),
      label: t('songSelection.start'),
      leading: <Icon name="checkbox-multiple-marked-outline" color="accent" />,
    };
    return showSetlistMenu(
      setlist,
      setlist.songCount > 0 ? [sectionItem, selectionItem] : [sectionItem],
    );
  }

  return (
    <Header
      title={setlist.name}
      subtitle={joinUnbreakableDetails(dateText, ...listSizeDetails(t, setlist))}
      setlistColor={setlist.color}
      actions={[
        {
          icon: 'share-variant-outline',
          label: t('setlistMenu.actions.share'),
          onPress: () => shareSetlist(setlist),
        },
        {
          icon: 'chart-line',
          label: t('progress.title'),
          onPress: () => navigation.navigate('Progress', { setlistId: setlist.id }),
        },
        { icon: 'dots-vertical', label: t('setlistMenu.label'), onPress: showMenu },
      ]}
    />
  );
}
