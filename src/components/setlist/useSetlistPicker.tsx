import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { joinDetails } from '../../locales/formatters';
import { getToday } from '../../model/localDate';
import type { SetlistItem } from '../../model/setlist';
import { useSetlistOperations } from '../../queries/useSetlistOperations';
import { useDialogs } from '../dialogs/useDialogs';
import { SetlistBadge } from './SetlistBadge';

type PickSetlist = (title: string, excludedIds: readonly string[]) => Promise<SetlistItem | null>;

/** Returns a function that offers the setlists in the order of home. Null means cancelled. */
export function useSetlistPicker(): PickSetlist {
  const t = useTranslate();
  const { formatDay } = useFormatters();
  const { showMenu } = useDialogs();
  const { countSetlists, listCurrentSetlists, listPastSetlists } = useSetlistOperations();

  return function pickSetlist(title, excludedIds) {
    const today = getToday();
    const limit = countSetlists();
    const items = [...listCurrentSetlists(today, limit), ...listPastSetlists(today, limit)]
      .filter(setlist => !excludedIds.includes(setlist.id))
      .map(setlist => ({
        value: setlist,
        label: setlist.name,
        description: joinDetails(
          setlist.date && formatDay(setlist.date, 'date'),
          t('common.songCount', { count: setlist.songCount }),
        ),
        leading: <SetlistBadge setlist={setlist} size={36} />,
      }));
    return showMenu({ title, items });
  };
}
